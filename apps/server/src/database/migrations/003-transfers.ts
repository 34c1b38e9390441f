export default /* sql */ `
create table transfers (
  id uuid primary key,
  municipality_id text collate "C" not null references municipalities,
  date date not null,
  year integer not null,
  amount_cents bigint not null,
  gross_cents bigint,
  discount_cents bigint,
  source_id text collate "C" not null check (source_id in ('fns', 'fnde', 'fundeb')),
  fund text collate "C" not null check (fund in ('health', 'education')),
  scope text collate "C" not null check (scope in ('federal', 'school', 'shared_tax', 'other')),
  source_ref text not null,
  program_id text collate "C" not null,
  program text not null,
  sub_program text,
  block_id integer,
  block_name text,
  group_id integer,
  group_name text,
  instalment text,
  instalment_year integer,
  instalment_number integer,
  instalment_count integer,
  bank_order text,
  bank_order_number integer,
  payee_cnpj text,
  payee_name text,
  bank text,
  branch text,
  account text,
  ordinance text,
  case_number text,
  proposal_number text,
  period integer check (period between 1 and 3),
  parts jsonb,
  adjustment boolean not null default false,
  provisional boolean not null default false,
  withdrawn boolean not null default false,
  withdrawn_at timestamptz,
  previous_amount_cents bigint,
  corrected_at timestamptz,
  search_text text not null default ''
);
-- Pages walk this index, and totals and charts never leave it.
create index transfers_listed on transfers (municipality_id, fund, scope, date desc, id desc)
  include (amount_cents, gross_cents, discount_cents, program_id)
  where not withdrawn;
create index transfers_by_reading on transfers (municipality_id, source_id, year);
call protect_official('transfers');

-- Health money kept back whole at the source. No order was issued, and its date is a placeholder.
create table withheld_amounts (
  id uuid primary key,
  municipality_id text collate "C" not null references municipalities,
  year integer not null,
  program_id text collate "C" not null,
  program text not null,
  instalment text,
  instalment_year integer,
  instalment_number integer,
  instalment_count integer,
  amount_cents bigint not null
);
create index on withheld_amounts (municipality_id, year);
call protect_official('withheld_amounts');

-- The organizations seated in a town that the FNDE pays. A class set by staff outranks the inferred one.
create table fnde_payees (
  municipality_id text collate "C" not null references municipalities,
  cnpj text not null,
  name text not null,
  inferred_class text not null check (inferred_class in ('municipal', 'school', 'other')),
  staff_class text check (staff_class in ('municipal', 'school', 'other')),
  primary key (municipality_id, cnpj)
);
call protect_official('fnde_payees');

-- The Treasury's own code for every town, whether or not the town is in municipalities yet.
create table siafi_codes (
  ibge_code text collate "C" primary key,
  siafi_code text not null
);
call allow('siafi_codes', 'monitor_jobs', 'select, insert');
`;
