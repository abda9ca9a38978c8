-- Alerts that have no jobs yet. Adding a job ends in a NOTIFY, and PostgreSQL commits the
-- transactions that notify one at a time, so a change leaves that to the workers.
create table outbox (
  department_id uuid not null,
  alert_id uuid not null,
  priority integer not null
);
call wall_off('outbox');
