-- Codes, links and keys are kept only as hashes, so that a copy of the database opens nothing.

-- A right password that still waits for its second step.
create table challenges (
  id uuid primary key,
  account_id uuid not null references accounts,
  started_at timestamptz not null,
  code_hash text not null,
  code_sent_at timestamptz not null,
  wrong_tries integer not null
);
create index on challenges (account_id);

create table password_resets (
  id uuid primary key,
  account_id uuid not null references accounts,
  token_hash text not null unique,
  expires_at timestamptz not null
);
create index on password_resets (account_id);

-- The columns are rate-limiter-flexible's. `expire` is in milliseconds since 1970.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table invitations (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null,
  member_id uuid not null,
  email text not null,
  -- Null while it waits for the department to be enabled.
  expires_at timestamptz,
  -- Null until it is mailed.
  token_hash text unique,
  unique (department_id, member_id),
  foreign key (department_id, member_id) references members (department_id, id)
);
call wall_off('invitations');

create table tracker_keys (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null references departments,
  name text not null,
  key_hash text not null unique,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on tracker_keys (department_id);
call wall_off('tracker_keys');

create unique index one_tracked_certification on certifications (member_id, qualification)
  where source = 'tracker';
