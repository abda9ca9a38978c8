-- A department's version changes with anything that its schedule shows. Saved rows and open phones follow it.
create table schedule_versions (
  department_id uuid primary key references departments,
  version uuid not null default gen_random_uuid()
);
call wall_off('schedule_versions');

create function renew_schedule_version() returns trigger
language plpgsql as $$
declare
  changed uuid;
begin
  if tg_table_name = 'departments' then
    changed := new.id;
  else
    changed := coalesce(new.department_id, old.department_id);
  end if;

  -- Once a transaction is enough.
  if current_setting('rigseat.renewed', true) is distinct from changed::text then
    perform set_config('rigseat.renewed', changed::text, true);
    update schedule_versions set version = default where department_id = changed;
  end if;
  return null;
end $$;

-- The triggers wait for the commit, so the version is the last lock taken and cannot cause a deadlock.
do $$
declare
  watched text;
begin
  foreach watched in array array[
    'departments', 'qualifications', 'stations', 'members', 'certifications',
    'shifts', 'spots', 'trades', 'clock_ins', 'shift_reports'
  ] loop
    execute format(
      'create constraint trigger renews_schedule_version after insert or update or delete on %I
       deferrable initially deferred for each row execute function renew_schedule_version()',
      watched
    );
  end loop;
end $$;
