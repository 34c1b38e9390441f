export default /* sql */ `
create table fiscal_entries (
  id uuid not null,
  municipality_id text collate "C" not null references municipalities,
  year integer not null,
  month integer not null check (month between 1 and 12),
  months_covered integer not null check (months_covered in (1, 2)),
  kind text collate "C" not null check (kind in ('revenue', 'expense')),
  category text collate "C" not null,
  amount bigint not null,
  source_id text not null,
  primary key (municipality_id, year, month, kind, category)
);
call protect_official('fiscal_entries');

create table fiscal_remarks (
  municipality_id text collate "C" not null references municipalities,
  year integer not null,
  remarks jsonb not null,
  primary key (municipality_id, year)
);
call protect_official('fiscal_remarks');

-- The id names the indicator, so its rows of every year and source share it.
create table indicator_readings (
  id uuid not null,
  municipality_id text collate "C" not null references municipalities,
  code text not null,
  year integer not null,
  source_id text not null,
  through_month integer not null check (through_month between 1 and 12),
  value numeric not null,
  own_minimum numeric,
  withdrawn boolean not null,
  primary key (municipality_id, id, year, source_id)
);
call protect_official('indicator_readings');
`;
