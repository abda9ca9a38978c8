-- Changes with a department's settings, qualifications and roster, which each process saves under it.
-- Unlike the schedule's version it changes at once, so a transaction sees its own changes.
alter table departments add set_up_version text not null default '';

-- The same for all the rows of one statement, so that an import updates its department once.
create function this_statement() returns text
language sql stable as $$
  select concat(pg_current_xact_id(), ' ', statement_timestamp())
$$;

create function renew_set_up_version() returns trigger
language plpgsql as $$
declare
  department uuid;
begin
  if tg_table_name = 'departments' then
    department := new.id;
  else
    department := coalesce(new.department_id, old.department_id);
  end if;

  update departments set set_up_version = this_statement()
  where id = department and set_up_version <> this_statement();
  return null;
end $$;

create trigger renews_set_up_version after insert or update on departments
for each row execute function renew_set_up_version();

create trigger renews_set_up_version after insert or update or delete on qualifications
for each row execute function renew_set_up_version();

create trigger renews_set_up_version after insert or update or delete on certifications
for each row execute function renew_set_up_version();

-- Not for a member's own preferences, which change without the department's lock.
create trigger renews_set_up_version
after insert or delete or update of display_name, account_id, role, qualifications, active, removed_at on members
for each row execute function renew_set_up_version();

-- These tables now renew the schedule's version through the department's row.
drop trigger renews_schedule_version on qualifications;
drop trigger renews_schedule_version on certifications;
drop trigger renews_schedule_version on members;
