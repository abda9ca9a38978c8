-- Either a run of dates, or hours that come back each week.
create table time_away (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  member_id uuid not null,
  first_day date,
  last_day date,
  weekdays integer[],
  start_time time,
  end_time time,
  check ((num_nonnulls(first_day, last_day), num_nonnulls(weekdays, start_time, end_time)) in ((2, 0), (0, 3))),
  foreign key (department_id, member_id) references members (department_id, id)
);
create index on time_away (member_id);
call wall_off('time_away');

create table calendar_links (
  account_id uuid primary key references accounts,
  token text not null unique
);

-- The last day, in its own zone, on which a department got its 09:00 alerts.
create table morning_rounds (
  department_id uuid primary key references departments,
  day date not null
);
call wall_off('morning_rounds');

-- The sweeps look for these across all departments.
create index on spots (starts_at) where assignee_id is not null;
create index on spots (ends_at) where flag is not null;

-- socket.io's adapter passes messages that are too long for NOTIFY through this table.
create unlogged table socket_io_attachments (
  id bigint primary key generated always as identity,
  created_at timestamptz not null default now(),
  payload bytea
);
