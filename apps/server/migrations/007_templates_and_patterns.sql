create table shift_templates (
  id uuid primary key,
  department_id uuid not null references departments,
  name text not null,
  start_time text not null,
  length_minutes integer not null,
  is_home_shift boolean not null,
  unique (department_id, id)
);
call wall_off('shift_templates');

create table template_spots (
  id uuid primary key,
  department_id uuid not null,
  template_id uuid not null,
  position integer not null,
  label text not null,
  required_quals text[] not null,
  required boolean not null,
  unique (department_id, id),
  foreign key (department_id, template_id) references shift_templates (department_id, id) on delete cascade
);
create index on template_spots (template_id);
call wall_off('template_spots');

create table patterns (
  id uuid primary key,
  department_id uuid not null,
  position bigint generated always as identity,
  template_id uuid not null,
  station_id uuid not null,
  anchor_date date not null,
  repeat jsonb not null,
  unique (department_id, id),
  foreign key (department_id, template_id) references shift_templates (department_id, id) on delete cascade,
  foreign key (department_id, station_id) references stations (department_id, id)
);
call wall_off('patterns');

create table crews (
  id uuid primary key,
  department_id uuid not null,
  pattern_id uuid not null,
  position integer not null,
  name text not null,
  offset_days integer not null,
  unique (department_id, id),
  foreign key (department_id, pattern_id) references patterns (department_id, id) on delete cascade
);
create index on crews (pattern_id);
call wall_off('crews');

create table crew_seats (
  department_id uuid not null,
  crew_id uuid not null,
  template_spot_id uuid not null,
  member_id uuid not null,
  primary key (crew_id, template_spot_id),
  foreign key (department_id, crew_id) references crews (department_id, id) on delete cascade,
  foreign key (department_id, template_spot_id) references template_spots (department_id, id) on delete cascade,
  foreign key (department_id, member_id) references members (department_id, id)
);
create index on crew_seats (template_spot_id);
call wall_off('crew_seats');

create table publications (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null references departments,
  position bigint generated always as identity,
  first_day date not null,
  last_day date not null,
  replace_cancelled boolean not null,
  fill_open_spots boolean not null,
  started_at timestamptz not null,
  unique (department_id, id)
);
call wall_off('publications');

-- A step is some days of one pattern. It commits by itself, together with its outcome.
create table publication_steps (
  department_id uuid not null,
  publication_id uuid not null,
  position integer not null,
  pattern_id uuid not null,
  first_day date not null,
  last_day date not null,
  outcome jsonb,
  -- Whom the step put on shifts, kept for the one message that follows the last step.
  placements jsonb,
  primary key (publication_id, position),
  foreign key (department_id, publication_id) references publications (department_id, id)
);
call wall_off('publication_steps');

-- A shift as it was published, whatever became of it since, so that it is not published again.
-- Its pattern and template have no foreign keys, because it outlives them.
create table published_shifts (
  shift_id uuid primary key,
  department_id uuid not null,
  pattern_id uuid not null,
  template_id uuid not null,
  station_id uuid not null,
  day date not null,
  name text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  crew_name text,
  foreign key (department_id, shift_id) references shifts (department_id, id)
);
create index on published_shifts (station_id, day);
create index on published_shifts (pattern_id, day);
call wall_off('published_shifts');
