create extension if not exists btree_gist;

-- Work inside a department runs as this role, which cannot bypass row-level security.
-- Roles belong to the whole cluster, so another database may have made it, or be making it now.
do $$
begin
  begin
    if to_regrole('rigseat_app') is null then
      create role rigseat_app nologin;
    end if;
  exception when duplicate_object or unique_violation then null;
  end;
  begin
    grant rigseat_app to current_user;
  exception when unique_violation or insufficient_privilege then null;
  end;
  -- Fails the migration, and not the first request, if the role is still out of reach.
  set local role rigseat_app;
  reset role;
end $$;

grant usage on schema public to rigseat_app;

create function current_department_id() returns uuid
language sql stable as $$
  select nullif(current_setting('rigseat.department_id', true), '')::uuid
$$;

-- A time inside JSON, in the one spelling that the code compares as text.
create function as_instant(moment timestamptz) returns text
language sql stable as $$
  select to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- Call it for every table that has a department_id.
create procedure wall_off(target regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('alter table %s alter department_id set default current_department_id()', target);
  execute format(
    'create policy own_department on %s using (department_id = (select current_department_id()))',
    target
  );
  execute format('grant select, insert, update, delete on %s to rigseat_app', target);
end $$;

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  passed_second_step boolean not null,
  last_used_at timestamptz not null
);
create index on sessions (account_id);

create table departments (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  enabled boolean not null default false,
  requires_trade_approval boolean not null default false,
  clock_in_window_min integer not null default 30,
  max_consecutive_hours integer,
  min_rest_hours integer,
  withdraw_cutoff_hours integer,
  allows_part_shifts boolean not null default true,
  min_part_minutes integer not null default 60,
  monthly_minimum_hours integer
);
alter table departments enable row level security;
create policy own_department on departments using (id = (select current_department_id()));
grant select, update on departments to rigseat_app;

create table qualifications (
  department_id uuid not null references departments,
  key text not null,
  name text not null,
  covers text[] not null default '{}',
  needs_certification boolean not null default false,
  position integer generated always as identity,
  primary key (department_id, key)
);
create unique index qualifications_name on qualifications (department_id, lower(name));
call wall_off('qualifications');

create table stations (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null references departments,
  name text not null,
  removed_at timestamptz,
  unique (department_id, id)
);
create unique index stations_name on stations (department_id, lower(name));
call wall_off('stations');

create type member_role as enum ('member', 'officer', 'admin');

create table members (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null references departments,
  account_id uuid references accounts,
  display_name text not null,
  email text check (email = lower(email)),
  phone text,
  role member_role not null default 'member',
  qualifications text[] not null default '{}',
  active boolean not null default true,
  -- Null for those who were there from the start.
  added_at timestamptz,
  removed_at timestamptz,
  reminder_push boolean not null default true,
  reminder_email boolean not null default true,
  open_spot_push boolean not null default true,
  open_spot_email boolean not null default true,
  lead_hours integer not null default 12 check (lead_hours in (1, 12, 24)),
  unique (department_id, id)
);
create unique index members_email on members (department_id, email) where removed_at is null;
create unique index members_account on members (account_id, department_id) where removed_at is null;
call wall_off('members');

create type certification_source as enum ('manual', 'tracker');

create table certifications (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  member_id uuid not null,
  qualification text not null,
  expires_on date not null,
  source certification_source not null default 'manual',
  withdrawn_on date,
  foreign key (department_id, member_id) references members (department_id, id),
  foreign key (department_id, qualification) references qualifications
);
create index on certifications (department_id, member_id);
call wall_off('certifications');

create table shifts (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  station_id uuid not null,
  name text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  is_home_shift boolean not null default false,
  cancelled_at timestamptz,
  -- Seven days, and the hour that a clock change adds. Searches by start time rely on this bound.
  check (starts_at < ends_at and ends_at - starts_at <= interval '169 hours'),
  unique (id, department_id),
  foreign key (department_id, station_id) references stations (department_id, id)
);
create index on shifts (department_id, starts_at);
call wall_off('shifts');

-- A spot has its shift's hours until it is split. The parts of one seat share a seat_id:
-- the id of the spot that they came from, which stays one of them and is their common lock.
create table spots (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  shift_id uuid not null,
  seat_id uuid not null,
  position integer not null,
  label text not null,
  required_quals text[] not null,
  required boolean not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  assignee_id uuid,
  -- Set only when the assignee signed themselves up, which they can undo for a while.
  signed_up_at timestamptz,
  -- Why the assignee is no longer eligible.
  flag text,
  check (starts_at < ends_at),
  -- With the department first, the planner reads all of a large department's entries at each lookup.
  unique (id, department_id),
  foreign key (department_id, shift_id) references shifts (department_id, id),
  foreign key (department_id, assignee_id) references members (department_id, id),
  constraint one_place_at_a_time
    exclude using gist (assignee_id with =, tstzrange(starts_at, ends_at) with &&)
    where (assignee_id is not null) deferrable initially deferred
);
create index on spots (shift_id);
create index on spots (assignee_id, ends_at) where assignee_id is not null;
call wall_off('spots');

-- Hours for which an officer marked a member out.
create table absences (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  member_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  foreign key (department_id, member_id) references members (department_id, id)
);
create index on absences (member_id, ends_at);
call wall_off('absences');

create table history (
  id bigint primary key generated always as identity,
  department_id uuid not null references departments,
  at timestamptz not null,
  actor_id uuid,
  summary text not null,
  reason text,
  foreign key (department_id, actor_id) references members (department_id, id)
);
create index on history (department_id, at);
call wall_off('history');
revoke update, delete on history from rigseat_app;

-- People first, then spots, each in id order, so that no two changes can deadlock.
-- A person's account is locked too, so that the lock holds across departments.
create function lock_people_then_spots(member_ids uuid[], spot_ids uuid[]) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform from accounts
  where id in (
    select account_id from members where id = any(member_ids) and department_id = current_department_id()
  )
  order by id for no key update;

  perform from members
  where id = any(member_ids) and department_id = current_department_id()
  order by id for no key update;

  perform from spots
  where id in (
    select seat_id from spots where id = any(spot_ids) and department_id = current_department_id()
  )
  order by id for no key update;
end $$;

-- All that one department may know of another: when its own members are busy there.
create function busy_elsewhere(member_ids uuid[], from_time timestamptz, to_time timestamptz)
returns table (member_id uuid, starts_at timestamptz, ends_at timestamptz)
language plpgsql stable security definer set search_path = public rows 5 as $$
begin
  return query
  select here.id, spots.starts_at, spots.ends_at
  from members here
  join members there
    on there.account_id = here.account_id
    and there.department_id <> here.department_id
    and there.removed_at is null
  join spots on spots.assignee_id = there.id
  where here.id = any(member_ids)
    and here.department_id = current_department_id()
    and spots.ends_at > from_time
    and spots.starts_at < to_time;
end $$;

revoke execute on function lock_people_then_spots, busy_elsewhere from public;
grant execute on function lock_people_then_spots, busy_elsewhere to rigseat_app;
