-- A department's version changes with anything that its schedule shows. Saved rows and open phones follow it.
create table schedule_versions (
  department_id uuid primary key references departments,
  version uuid not null default gen_random_uuid(),
  -- Versions by what changed: a station's id, or the department's for all that may reach further.
  by_scope jsonb not null default '{}'
);
call wall_off('schedule_versions');

create function station_of_spot(spot_id uuid) returns uuid
language plpgsql stable as $$
begin
  return (select station_id from shifts where id = (select shift_id from spots where id = spot_id));
end $$;

create function renew_schedule_version() returns trigger
language plpgsql as $$
declare
  about_assignee constant text[] := '{assignee_id, signed_up_at, flag}';
  -- The scopes that this transaction has renewed. Once is enough.
  renewed constant text := coalesce(current_setting('rigseat.renewed', true), '');
  department uuid;
  scope uuid;
begin
  if tg_table_name = 'departments' then
    department := new.id;
  else
    department := coalesce(new.department_id, old.department_id);
  end if;
  if strpos(renewed, department::text) > 0 then return null; end if;

  -- Locked first, so that no shift can change its station between the look-up and the commit.
  perform from schedule_versions where department_id = department for no key update;
  if tg_table_name in ('trades', 'clock_ins', 'shift_reports') then
    scope := station_of_spot(new.spot_id);
  elsif tg_table_name = 'spots' and to_jsonb(new) - about_assignee = to_jsonb(old) - about_assignee then
    scope := station_of_spot(new.id);
  end if;
  scope := coalesce(scope, department);

  if strpos(renewed, scope::text) = 0 then
    perform set_config('rigseat.renewed', concat_ws(' ', renewed, scope), true);
    update schedule_versions
    set version = default, by_scope = by_scope || jsonb_build_object(scope, gen_random_uuid())
    where department_id = department;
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
