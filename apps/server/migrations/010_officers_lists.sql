-- The few spots that an officer's list of gaps shows.
create index spots_gaps on spots (shift_id) where flag is not null or (required and assignee_id is null);

-- Null stands for the whole roster. Few people serve in two departments, so it looks for them first.
create or replace function busy_elsewhere(member_ids uuid[], from_time timestamptz, to_time timestamptz)
returns table (member_id uuid, starts_at timestamptz, ends_at timestamptz)
language plpgsql stable security definer set search_path = public rows 5 as $$
declare
  department constant uuid := current_department_id();
  account_ids uuid[];
begin
  if member_ids is null then
    account_ids := array(select account_id from members where department_id = department);
  else
    account_ids := array(select account_id from members where id = any(member_ids));
  end if;

  account_ids := array(
    select account_id from members
    where account_id = any(account_ids) and department_id <> department and removed_at is null
  );
  if account_ids = '{}' then return; end if;

  return query
  select here.id, spots.starts_at, spots.ends_at
  from members here
  join members there
    on there.account_id = here.account_id
    and there.department_id <> here.department_id
    and there.removed_at is null
  join spots on spots.assignee_id = there.id
  where here.account_id = any(account_ids)
    and here.department_id = department
    and here.removed_at is null
    and spots.ends_at > from_time
    and spots.starts_at < to_time;
end $$;
