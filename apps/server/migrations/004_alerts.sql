-- A request is for some hours of a seat, since the spot may be split before it is filled.
create table help_requests (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  seat_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  officer_id uuid not null,
  message text not null,
  recipient_ids uuid[] not null,
  -- The recipients who answered "Can't".
  cant_ids uuid[] not null default '{}',
  sent_at timestamptz not null,
  filled_at timestamptz,
  unique (department_id, id),
  foreign key (department_id, seat_id) references spots (department_id, id) on delete cascade,
  foreign key (department_id, officer_id) references members (department_id, id)
);
create index on help_requests (seat_id);
call wall_off('help_requests');

-- So that an officer's open call list shows each answer.
create constraint trigger renews_schedule_version after update of cant_ids on help_requests
deferrable initially deferred for each row execute function renew_schedule_version();

create type alert_type as enum (
  'reminder', 'openSpot', 'helpRequest', 'tradeUpdate', 'scheduleChange', 'certification', 'equipment'
);

create table alerts (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  department_id uuid not null,
  member_id uuid not null,
  type alert_type not null,
  title text not null,
  body text not null,
  -- No foreign keys: an alert outlives the shift, part or request that it is about.
  shift_id uuid,
  spot_id uuid,
  help_request_id uuid,
  -- The spots that an open-spot alert names.
  listed_spot_ids uuid[],
  -- The hours that a reminder is for.
  starts_at timestamptz,
  ends_at timestamptz,
  -- Names an event that several workers may notice, so that only the first one tells of it.
  event_key text,
  created_at timestamptz not null,
  read boolean not null default false,
  mailed_at timestamptz,
  foreign key (department_id, member_id) references members (department_id, id)
);
create index on alerts (member_id, position);
create index on alerts (member_id, shift_id) where starts_at is not null;
create index on alerts (created_at);
create unique index one_alert_per_event on alerts (event_key) where event_key is not null;
call wall_off('alerts');

-- The app's role has no rights in graphile-worker's schema.
create function enqueue_jobs(specs json) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, specs)
  ));
end $$;

revoke execute on function enqueue_jobs from public;
grant execute on function enqueue_jobs to rigseat_app;
