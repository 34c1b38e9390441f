export default /* sql */ `
-- When the member was last invited, joined or removed. Retention counts from here.
alter table members add column status_since timestamptz not null default now();
create unique index one_seat_per_address on members (org_id, email) where status <> 'removed';
create index on sessions (expires_at);

-- Apart from members, whose rows colleagues can read.
create table passwords (
  member_id uuid primary key references members on delete cascade,
  hash text not null
);
call allow('passwords', 'monitor_accounts', 'select, insert, update, delete');

create table account_links (
  member_id uuid not null references members on delete cascade,
  purpose text not null check (purpose in ('invite', 'reset')),
  token_hash text not null unique,
  expires_at timestamptz not null,
  -- The admin who was shown the link. It stops working when they stop being one.
  issued_by uuid references members on delete cascade,
  primary key (member_id, purpose)
);
create index on account_links (issued_by);
call allow('account_links', 'monitor_accounts', 'select, insert, update, delete');

create table attempt_counts (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);
call allow('attempt_counts', 'monitor_accounts', 'select, insert, update, delete');

-- Network addresses a member has signed in from, hashed. Others' guessing never blocks these.
create table sign_in_places (
  member_id uuid not null references members on delete cascade,
  place text not null,
  last_used_at timestamptz not null,
  primary key (member_id, place)
);
call allow('sign_in_places', 'monitor_accounts', 'select, insert, update, delete');

-- Holds ids and no address, so an entry outlives the account without naming the person.
create table audit_entries (
  id bigint generated always as identity primary key,
  org_id uuid not null references organizations,
  at timestamptz not null,
  action text not null,
  -- Null for the staff.
  actor_id uuid,
  member_id uuid,
  detail text not null
);
create index on audit_entries (org_id, id);
call allow('audit_entries', 'monitor_accounts', 'select, insert, delete');

-- A finished mail keeps its row for the sake of dedupe_key, with the content erased.
create table mail_outbox (
  id uuid primary key,
  dedupe_key text unique,
  state text not null default 'queued' check (state in ('queued', 'sent', 'failed')),
  recipient text not null,
  subject text not null,
  body text not null,
  queued_at timestamptz not null,
  due_at timestamptz not null,
  attempts integer not null default 0,
  last_error text
);
create index on mail_outbox (due_at) where state = 'queued';
call allow('mail_outbox', 'monitor_member', 'insert');
call allow('mail_outbox', 'monitor_accounts', 'insert');
call allow('mail_outbox', 'monitor_jobs', 'select, insert, update, delete');
`;
