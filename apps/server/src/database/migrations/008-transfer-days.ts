export default /* sql */ `
-- Each day's sum of the transfers that stand, so that a total costs its days and not its rows.
-- Only the triggers below write it, in the statement that changes the transfers.
create table transfer_days (
  municipality_id text collate "C" not null,
  fund text collate "C" not null,
  scope text collate "C" not null,
  date date not null,
  year integer not null,
  amount_cents bigint not null,
  transfer_count integer not null,
  primary key (municipality_id, fund, scope, date, year) include (amount_cents, transfer_count)
);
call protect_official('transfer_days');

create function tally_transfers() returns trigger language plpgsql as $$
declare
  sign integer := tg_argv[0];
begin
  insert into transfer_days as day
  select municipality_id, fund, scope, date, year, sign * sum(amount_cents), sign * count(*)
  from changed where not withdrawn group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
  on conflict (municipality_id, fund, scope, date, year) do update set
    amount_cents = day.amount_cents + excluded.amount_cents,
    transfer_count = day.transfer_count + excluded.transfer_count;
  return null;
end $$;

create trigger tally_inserted after insert on transfers referencing new table as changed
  execute function tally_transfers('1');
create trigger tally_deleted after delete on transfers referencing old table as changed
  execute function tally_transfers('-1');
create trigger tally_updated_from after update on transfers referencing old table as changed
  execute function tally_transfers('-1');
create trigger tally_updated_to after update on transfers referencing new table as changed
  execute function tally_transfers('1');

insert into transfer_days
select municipality_id, fund, scope, date, year, sum(amount_cents), count(*)
from transfers where not withdrawn group by 1, 2, 3, 4, 5;
`;
