import { historyYears, Refusal, sumCents, yearOf } from '@monitor-fiscal/domain';
import {
  Coverage,
  draftNotice,
  getMoneyApart,
  getProgramYear,
  getTransfer,
  getTransferNotice,
  getTransfersSummary,
  interpretSearch,
  layOutProgramYear,
  listInstalmentFlags,
  listTransferPrograms,
  listTransfers,
  sourcesOf,
  summarizeTransfers,
  transferDetailSchema,
  transferSchema,
} from '@monitor-fiscal/domain/transfers';
import type { StandInPart } from './server';

const PAYMENTS = [
  { programId: '62079', program: 'SAMU 192', amountCents: 48_312_50, fund: 'health' },
  { programId: '67598', program: 'AGENTES COMUNITÁRIOS', amountCents: 273_240_00, fund: 'health' },
  { programId: 'fnde:pnae', program: 'ALIMENTAÇÃO', amountCents: 18_486_75, fund: 'education' },
];
const UNSAID = Object.fromEntries(Object.keys(transferDetailSchema.shape).map(key => [key, null]));

/** Three payments of today, each of its own program. It searches by amount alone. */
export const transfersPart: StandInPart = ({ serve, me, today }) => {
  const rows = PAYMENTS.map((payment, index) =>
    transferDetailSchema.parse({
      ...UNSAID,
      ...payment,
      id: `00000000-0000-4000-8000-00000000070${index}`,
      municipalityId: me.municipality.id,
      sourceId: payment.fund === 'health' ? 'fns' : 'fnde',
      scope: 'federal',
      date: today,
      sourceRef: `${yearOf(today)}OB00043${index}`,
      bankOrder: `${yearOf(today)}OB00043${index}`,
      adjustment: false,
      provisional: false,
      withdrawn: false,
    }),
  );
  const reads = sourcesOf({}).flatMap(sourceId =>
    historyYears(today).map(year => ({ sourceId, year, upTo: today })),
  );
  const coverageOf = filter => new Coverage(sourcesOf(filter), reads, today);
  const choiceOf = ({ programId, program, fund }) => ({ programId, program, fund });
  const matching = ({ fund, scope, from, to, program, minCents, maxCents, q }) =>
    rows.filter(
      row =>
        row.fund === (fund ?? row.fund) &&
        row.scope === (scope ?? row.scope) &&
        !(row.date < from || row.date > to) &&
        !(row.amountCents < minCents || row.amountCents > maxCents) &&
        (program?.includes(row.programId) ?? true) &&
        (!q || interpretSearch(q).cents === row.amountCents),
    );
  function find(test) {
    const row = rows.find(test);
    if (!row) {
      throw new Refusal('not_found', 'No such transfer');
    }
    return row;
  }

  serve(listTransfers, ({ query }) => {
    const items = matching(query).map(row => transferSchema.parse({ ...row, paidFor: null }));
    const totalCents = sumCents(items, item => item.amountCents);
    return { items, nextCursor: null, totalCents, count: items.length };
  });
  serve(getTransfersSummary, ({ query }) => {
    const found = matching(query);
    const days = found.map(row => ({ date: row.date, cents: row.amountCents }));
    const programs = found.map(row => ({ ...choiceOf(row), cents: row.amountCents, count: 1 }));
    return summarizeTransfers(query, { days, daysBefore: [], programs }, coverageOf(query));
  });
  serve(listTransferPrograms, ({ query }) => ({
    items: matching(query).map(choiceOf),
    nextCursor: null,
  }));
  serve(listInstalmentFlags, () => ({ items: [], nextCursor: null }));
  serve(getMoneyApart, () => ({
    schoolCents: 0,
    sharedTaxCents: 0,
    discountCents: 0,
    withheldCents: null,
  }));
  serve(getTransferNotice, ({ query }) =>
    draftNotice(me.municipality, query, matching(query), coverageOf({})),
  );
  serve(getProgramYear, ({ params, query }) => {
    const row = find(each => each.programId === params.programId);
    const { id, date, amountCents, instalment, subProgram, period } = row;
    const numbering = { instalmentYear: yearOf(date), instalmentNumber: 1, instalmentCount: 12 };
    const payment = { id, date, amountCents, instalment, subProgram, period, ...numbering };
    return {
      ...choiceOf(row),
      groupId: null,
      latestTransferId: id,
      ...layOutProgramYear(query.year ?? yearOf(today), [payment], coverageOf({ fund: row.fund })),
    };
  });
  serve(getTransfer, ({ params }) => find(row => row.id === params.id));
};
