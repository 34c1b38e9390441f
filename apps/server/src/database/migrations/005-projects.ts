export default /* sql */ `
create table amendments (
  id uuid primary key,
  municipality_id text collate "C" not null references municipalities,
  type text not null check (type in ('individual', 'caucus', 'rapporteur', 'committee', 'special')),
  year integer not null,
  code text not null,
  author text not null,
  object text not null,
  committed_cents bigint not null,
  paid_cents bigint not null,
  action_plan text,
  plan jsonb,
  source_ref text not null,
  withdrawn boolean not null default false
);
create index on amendments (municipality_id, year, committed_cents, id);
call protect_official('amendments');

create table amendment_payments (
  id uuid primary key,
  municipality_id text collate "C" not null references municipalities,
  amendment_id uuid not null references amendments,
  date date not null,
  amount_cents bigint not null,
  document text not null
);
create index on amendment_payments (municipality_id, amendment_id);
call protect_official('amendment_payments');

-- What each yearly file holds for a town. Members see only the amendments added up from these.
create table amendment_files (
  municipality_id text collate "C" not null references municipalities,
  year integer not null,
  shares jsonb not null,
  primary key (municipality_id, year)
);
call allow('amendment_files', 'monitor_jobs', 'select, insert, update');

-- Public rosters, the same for every town. One row for each spelling of a name.
create table legislators (
  name_key text not null,
  house text not null check (house in ('chamber', 'senate')),
  code text not null,
  party text,
  state text not null,
  legislature integer not null,
  primary key (name_key, house, code)
);
call allow('legislators', 'monitor_member', 'select');
call allow('legislators', 'monitor_jobs', 'select, insert, update');

create domain reported_work_status as text
  check (value in ('not_started', 'in_progress', 'paralyzed', 'completed', 'cancelled'));

create table works (
  id uuid primary key,
  municipality_id text collate "C" not null references municipalities,
  system text not null check (system in ('health_works', 'bank_works')),
  name text not null,
  pct_complete numeric check (pct_complete between 0 and 100),
  planned_start date,
  planned_end date,
  original_end date,
  reported_status reported_work_status not null,
  source_status text,
  source_updated_on date,
  value_cents bigint,
  source_ref text not null,
  withdrawn boolean not null default false
);
create index on works (municipality_id);
call protect_official('works');

-- The sources keep no history: this is a work's state on each day that we saw it change.
create table work_sightings (
  municipality_id text collate "C" not null references municipalities,
  work_id uuid not null references works,
  date date not null,
  pct_complete numeric,
  planned_end date,
  reported_status reported_work_status not null,
  primary key (municipality_id, work_id, date)
);
call protect_official('work_sightings');
`;
