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
  -- No foreign keys: an alert outlives the shift or the part that it is about.
  shift_id uuid,
  spot_id uuid,
  created_at timestamptz not null,
  read boolean not null default false,
  foreign key (department_id, member_id) references members (department_id, id)
);
create index on alerts (member_id, position);
call wall_off('alerts');

-- The app's role has no rights in graphile-worker's schema.
create function enqueue_jobs(task text, payloads json) returns void
language plpgsql security definer set search_path = public as $$
begin
  perform graphile_worker.add_jobs(array(
    select json_populate_record(
      null::graphile_worker.job_spec,
      json_build_object('identifier', task, 'payload', payload)
    )
    from json_array_elements(payloads) as payload
  ));
end $$;

revoke execute on function enqueue_jobs from public;
grant execute on function enqueue_jobs to rigseat_app;
