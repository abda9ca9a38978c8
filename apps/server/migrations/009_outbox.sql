create type channel as enum ('push', 'mail');

-- Alerts that have no job yet to deliver them. Adding a job ends in a NOTIFY, and PostgreSQL commits
-- the transactions that notify one at a time, so a change leaves that to the workers.
create table outbox (
  department_id uuid not null,
  channel channel not null,
  alert_ids uuid[] not null,
  priority integer not null
);
call wall_off('outbox');
