export default /* sql */ `
-- Roles belong to the cluster, so another database may have made them, even at this moment.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['monitor_member', 'monitor_accounts', 'monitor_jobs'] loop
    begin
      if not exists (select from pg_roles where rolname = role_name) then
        execute format('create role %I nologin nobypassrls', role_name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    if not (select rolsuper from pg_roles where rolname = current_user) then
      begin
        execute format('grant %I to current_user', role_name);
      exception when insufficient_privilege then
        if not pg_has_role(role_name, 'member') then raise; end if;
      end;
    end if;
  end loop;
end $$;

-- Null outside a member's transaction, so that a policy then matches nothing.
create function viewer_municipality_id() returns text language sql stable parallel safe
  return nullif(current_setting('monitor.municipality_id', true), '');
create function viewer_org_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('monitor.org_id', true), '')::uuid;
create function viewer_member_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('monitor.member_id', true), '')::uuid;

-- Gives a role some privileges on the rows that meet a condition, and hides all other rows.
create procedure allow(target regclass, role_name text, privileges text, condition text default 'true')
language plpgsql as $$
declare
  privilege text;
begin
  execute format('alter table %s enable row level security', target);
  foreach privilege in array regexp_split_to_array(privileges, ',\\s*') loop
    execute format('grant %s on %s to %I', privilege, target, role_name);
    execute format(
      'create policy %I on %s for %s to %I %s (%s)',
      role_name || '_' || privilege, target, privilege, role_name,
      case privilege when 'insert' then 'with check' else 'using' end, condition);
  end loop;
end $$;

-- Official records: members read their own municipality's, and only the jobs write.
create procedure protect_official(target regclass) language plpgsql as $$
begin
  call allow(target, 'monitor_member', 'select', 'municipality_id = (select viewer_municipality_id())');
  call allow(target, 'monitor_jobs', 'select, insert, update, delete');
end $$;

create table municipalities (
  id text collate "C" primary key check (id ~ '^[0-9]{7}$'),
  name text not null,
  state text not null,
  cnpj text not null,
  time_zone text not null,
  fictional boolean not null default false
);
call allow('municipalities', 'monitor_member', 'select', 'id = viewer_municipality_id()');
call allow('municipalities', 'monitor_accounts', 'select');
call allow('municipalities', 'monitor_jobs', 'select, insert, update');

create table organizations (
  id uuid primary key,
  name text not null,
  municipality_id text collate "C" not null references municipalities,
  subscription_ends date not null,
  suspended boolean not null default false,
  created_at timestamptz not null default now()
);
create index on organizations (municipality_id);
call allow('organizations', 'monitor_member', 'select', 'id = viewer_org_id()');
call allow('organizations', 'monitor_accounts', 'select, insert, update');
call allow('organizations', 'monitor_jobs', 'select');

create table members (
  id uuid primary key,
  org_id uuid not null references organizations,
  auth_user_id uuid,
  email text not null,
  role text not null check (role in ('admin', 'member')),
  status text not null check (status in ('invited', 'active', 'removed')),
  biometric_lock boolean not null default false,
  created_at timestamptz not null default now()
);
create index on members (org_id);
create unique index one_membership_per_address on members (email) where status = 'active';
call allow('members', 'monitor_member', 'select', 'org_id = viewer_org_id()');
call allow('members', 'monitor_accounts', 'select, insert, update, delete');
call allow('members', 'monitor_jobs', 'select');

create table sessions (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null,
  created_at timestamptz not null default now()
);
create index on sessions (member_id);
call allow('sessions', 'monitor_accounts', 'select, insert, update, delete');

create table source_syncs (
  municipality_id text collate "C" not null references municipalities,
  source_id text not null,
  last_attempt_at timestamptz not null,
  last_success_at timestamptz,
  consecutive_failures integer not null,
  data_up_to date,
  message text not null,
  primary key (municipality_id, source_id)
);
call protect_official('source_syncs');

-- What was read whole and stored in one transaction. Year 0 is a source that has no years.
create table source_slices (
  municipality_id text collate "C" not null references municipalities,
  source_id text not null,
  year integer not null,
  read_at timestamptz not null,
  record_count integer not null,
  memo jsonb,
  primary key (municipality_id, source_id, year)
);
call protect_official('source_slices');

-- Changes with a municipality's official data, so an unchanged reply is known without a query.
create table data_versions (
  municipality_id text collate "C" primary key references municipalities,
  version uuid not null
);
call protect_official('data_versions');

-- The next moment each official host may be asked, shared by every worker.
create table host_turns (
  host text primary key,
  free_at timestamptz not null
);
call allow('host_turns', 'monitor_jobs', 'select, insert, update');
`;
