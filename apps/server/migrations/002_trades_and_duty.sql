create type trade_state as enum ('offered', 'pending', 'completed', 'cancelled');

create table trades (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  spot_id uuid not null,
  -- In a swap, the spot that the giver takes in return.
  return_spot_id uuid,
  from_member_id uuid not null,
  -- The picker. In an offer to one person it is that person from the start.
  to_member_id uuid,
  is_to_one_person boolean not null,
  state trade_state not null default 'offered',
  decline_reason text,
  created_at timestamptz not null,
  unique (department_id, id),
  foreign key (department_id, spot_id) references spots (department_id, id),
  foreign key (department_id, return_spot_id) references spots (department_id, id),
  foreign key (department_id, from_member_id) references members (department_id, id),
  foreign key (department_id, to_member_id) references members (department_id, id)
);
create unique index one_live_trade_per_spot on trades (spot_id) where state in ('offered', 'pending');
create unique index one_live_swap_per_spot on trades (return_spot_id) where state in ('offered', 'pending');
create index on trades (spot_id);
create index on trades (from_member_id);
create index on trades (return_spot_id) where return_spot_id is not null;
create index on trades (department_id, created_at);
create index on trades (department_id) where state in ('offered', 'pending');
call wall_off('trades');

create type trade_step as enum (
  'offered', 'pickedUp', 'completed', 'approved', 'declined', 'backedOut', 'turnedDown', 'cancelled', 'lapsed'
);

create table trade_events (
  id bigint primary key generated always as identity,
  department_id uuid not null,
  trade_id uuid not null,
  step trade_step not null,
  at timestamptz not null,
  actor_id uuid,
  picker_id uuid,
  reason text,
  foreign key (department_id, trade_id) references trades (department_id, id),
  foreign key (department_id, actor_id) references members (department_id, id),
  foreign key (department_id, picker_id) references members (department_id, id)
);
create index on trade_events (trade_id);
create index on trade_events (picker_id);
call wall_off('trade_events');

create table clock_ins (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  spot_id uuid not null,
  member_id uuid not null,
  at timestamptz not null,
  -- An end time that an officer set. It counts in place of the report's.
  corrected_end_at timestamptz,
  unique (spot_id, member_id),
  foreign key (department_id, spot_id) references spots (department_id, id),
  foreign key (department_id, member_id) references members (department_id, id)
);
call wall_off('clock_ins');

create table shift_reports (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  spot_id uuid not null,
  member_id uuid not null,
  end_at timestamptz not null,
  call_count integer not null check (call_count between 0 and 99),
  notes text not null,
  equipment_issue boolean not null,
  submitted_at timestamptz not null,
  unique (spot_id, member_id),
  foreign key (department_id, spot_id) references spots (department_id, id),
  foreign key (department_id, member_id) references members (department_id, id)
);
call wall_off('shift_reports');

-- Every spot of a shift that is not cancelled, with what the rules and screens ask about it.
create view scheduled_spots with (security_invoker) as
select
  spots.id,
  spots.seat_id,
  spots.position,
  spots.label,
  spots.required_quals,
  spots.required,
  spots.starts_at as start,
  spots.ends_at as "end",
  spots.assignee_id,
  members.display_name as assignee_name,
  spots.signed_up_at,
  spots.flag,
  shifts.id as shift_id,
  shifts.name as shift_name,
  shifts.starts_at as shift_start,
  shifts.ends_at as shift_end,
  shifts.is_home_shift,
  stations.name as station,
  clock_ins.at as clocked_in_at,
  coalesce(clock_ins.corrected_end_at, shift_reports.end_at) as ended_at,
  shift_reports.id is not null as has_report,
  exists (select from trades where spot_id = spots.id and state in ('offered', 'pending')) as has_live_trade
from spots
-- Every spot has a shift and a station. As left joins, they are not where the planner starts
-- unless a query asks about them.
left join shifts on shifts.id = spots.shift_id
left join stations on stations.id = shifts.station_id
left join members on members.id = spots.assignee_id
left join clock_ins on clock_ins.spot_id = spots.id and clock_ins.member_id = spots.assignee_id
left join shift_reports on shift_reports.spot_id = spots.id and shift_reports.member_id = spots.assignee_id
where shifts.cancelled_at is null;

grant select on scheduled_spots to rigseat_app;
