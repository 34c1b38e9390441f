export default /* sql */ `
-- Ids are made by the app, so each is unique only for its owner: one tenant's id can neither
-- collide with nor betray another's.

create table watch_items (
  member_id uuid not null references members on delete cascade,
  id uuid not null,
  entity_type text not null,
  entity_id uuid not null,
  created_at timestamptz not null,
  primary key (member_id, id),
  unique (member_id, entity_type, entity_id)
);
call allow('watch_items', 'monitor_member', 'select, insert, update, delete',
  'member_id = (select viewer_member_id())');

create table notes (
  org_id uuid not null references organizations,
  id uuid not null,
  member_id uuid not null references members on delete cascade,
  entity_type text not null,
  entity_id uuid not null,
  text text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (org_id, id)
);
create index on notes (org_id, entity_id);
create index on notes (org_id, created_at, id);
create index on notes (member_id);
call allow('notes', 'monitor_member', 'select', 'org_id = (select viewer_org_id())');
call allow('notes', 'monitor_member', 'insert, update, delete',
  'org_id = (select viewer_org_id()) and member_id = (select viewer_member_id())');

create table alert_rules (
  member_id uuid not null references members on delete cascade,
  id uuid not null,
  municipality_id text collate "C" not null references municipalities,
  scope text not null,
  entity_type text not null,
  entity_id uuid,
  condition text not null,
  threshold double precision,
  enabled boolean not null,
  created_at timestamptz not null,
  primary key (member_id, id)
);
create index on alert_rules (municipality_id, entity_type) where enabled;
call allow('alert_rules', 'monitor_member', 'select, insert, update, delete',
  'member_id = (select viewer_member_id()) and municipality_id = (select viewer_municipality_id())');
-- The jobs never change a rule, but locking a row takes the update privilege.
call allow('alert_rules', 'monitor_jobs', 'select, update');

-- What a rule last saw of a subject, so that a condition that merely persists stays quiet.
create table alert_sightings (
  member_id uuid not null,
  rule_id uuid not null,
  subject text not null,
  value text not null,
  primary key (member_id, rule_id, subject),
  foreign key (member_id, rule_id) references alert_rules on delete cascade
);
call allow('alert_sightings', 'monitor_member', 'select, insert, delete',
  'member_id = (select viewer_member_id())');
call allow('alert_sightings', 'monitor_jobs', 'select, insert, update, delete');

-- An entry stays in the inbox after its rule is deleted, so rule_id is no foreign key.
create table alert_events (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  rule_id uuid not null,
  subject text not null,
  day date not null,
  fired_at timestamptz not null,
  entity_type text not null,
  entity_id uuid not null,
  name jsonb not null,
  fact jsonb not null,
  read boolean not null default false,
  constraint once_a_day unique (member_id, rule_id, subject, day)
);
create index on alert_events (member_id, fired_at, id);
create index on alert_events (member_id) where not read;
call allow('alert_events', 'monitor_member', 'select, update',
  'member_id = (select viewer_member_id())');
call allow('alert_events', 'monitor_jobs', 'select, insert, update, delete');

create table support_messages (
  member_id uuid not null references members on delete cascade,
  id uuid not null,
  subject text not null,
  body text not null,
  sent_at timestamptz not null,
  primary key (member_id, id)
);
create index on support_messages (sent_at);
call allow('support_messages', 'monitor_member', 'select, insert, update, delete',
  'member_id = (select viewer_member_id())');
call allow('support_messages', 'monitor_jobs', 'select');

create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  member_id uuid not null references members on delete cascade,
  token text not null,
  platform text not null
);
create index on push_tokens (member_id);
call allow('push_tokens', 'monitor_member', 'select, insert, update, delete',
  'member_id = (select viewer_member_id())');
call allow('push_tokens', 'monitor_jobs', 'select');

-- Deliveries must know when a token's session ends, and nothing else about it.
grant select (id, expires_at) on sessions to monitor_jobs;
create policy push_delivery on sessions for select to monitor_jobs using (true);

create function forget_push_tokens() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  delete from push_tokens where member_id = new.id;
  return null;
end $$;
create trigger forget_push_tokens after update of status on members
  for each row when (new.status <> 'active') execute function forget_push_tokens();

-- A settled row (due_at is null) is kept for a while, so the rest of its run adds no second push.
create table push_outbox (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  run_id text not null,
  created_at timestamptz not null,
  due_at timestamptz,
  attempts integer not null default 0,
  constraint once_a_run unique (member_id, run_id)
);
create index on push_outbox (due_at) where due_at is not null;
call allow('push_outbox', 'monitor_jobs', 'select, insert, update, delete');
`;
