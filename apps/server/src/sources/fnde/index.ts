import { type Day, daySchema, daysBetween, sixDigitCode, yearOf } from '@monitor-fiscal/domain';
import {
  inferPayeeClass,
  isPrivatePerson,
  type Payee,
  type PayeeClass,
  SCOPE_OF_PAYEE_CLASS,
  type TransferRecord,
} from '@monitor-fiscal/domain/payments';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import { refuseEmptyClosedYear, type TransferReading } from '../payments';
import { SideRequests } from '../sideRequests';
import type { ReadContext, Town, TownRequest } from '../source';
import { type FndePage, parseFndePage } from './page';
import { toTransfers } from './transfers';

const RELEASES_URL = 'https://www.fnde.gov.br/pls/simad/internet_fnde.liberacoes_result_pc';
const LIMITS = { pauseMs: 700, timeoutMs: 60_000 };

/** A capital has hundreds of schools, each a page of its own, and they are paid twice a year. */
const SCHOOL_REREAD_DAYS = { thisYear: 7, pastYear: 30 };

export interface FndeReading extends TransferReading {
  payees: (Payee & { inferredClass: PayeeClass })[];
  /** The payees whose whole year is in `transfers`. The rows of any other stand as they were. */
  cnpjsRead: Set<string>;
}

/** When each payee's page was last read, by CNPJ. */
const memoSchema = z.record(
  z.string(),
  z.object({ name: z.string(), readOn: daySchema, rows: z.int() }),
);

async function askFnde(town: Town, { client, year }: ReadContext, cnpj?: string) {
  const query = {
    p_ano: String(year),
    p_programa: '',
    p_uf: town.state,
    p_municipio: sixDigitCode(town.id),
    // Blank on purpose: the city hall alone can be under half of the town's money.
    p_tp_entidade: '',
  };
  const request = cnpj
    ? { url: `${RELEASES_URL}?${new URLSearchParams({ ...query, p_cgc: cnpj })}` }
    : { url: RELEASES_URL, form: query };
  const page = parseFndePage((await client.bytes({ ...request, ...LIMITS })).body);
  if (page.kind === 'payee' && !page.seat.endsWith(` - ${town.state}`)) {
    throw new SourceFailure('inconsistent', 'The FNDE sent a payee seated in another state');
  }
  return page;
}

function payeesOn(page: FndePage, town: Town, year: number): Payee[] {
  if (page.kind !== 'list') {
    // With a single payee, the FNDE may skip the list.
    return page.kind === 'payee' && !isPrivatePerson(page.payee) ? [page.payee] : [];
  }
  return page.payees.map(({ cnpj, name, ...link }) => {
    if (link.townCode !== sixDigitCode(town.id) || link.year !== String(year)) {
      throw new SourceFailure('inconsistent', 'The FNDE sent the list of another town or year');
    }
    return { cnpj, name };
  });
}

/** How many of its intervals have passed since a page was read. */
function intervalsSince(readOn: Day | undefined, { year, today }: ReadContext): number {
  const days = SCHOOL_REREAD_DAYS[year === yearOf(today) ? 'thisYear' : 'pastYear'];
  return readOn ? daysBetween(readOn, today) / days : Infinity;
}

/** Undefined when the FNDE says "nothing found". */
async function readPayee(payee: Payee, payeeClass: PayeeClass, town: Town, context: ReadContext) {
  const page = await askFnde(town, context, payee.cnpj);
  if (page.kind === 'nothing') {
    if (payeeClass === 'municipal') {
      const body = `${payee.name} (${payee.cnpj})`;
      throw new SourceFailure('inconsistent', `The FNDE's page for ${body} came empty`);
    }
    return undefined;
  }
  if (page.kind !== 'payee' || page.payee.cnpj !== payee.cnpj) {
    throw new SourceFailure('inconsistent', `The FNDE sent another page for payee ${payee.cnpj}`);
  }
  const scope = SCOPE_OF_PAYEE_CLASS[payeeClass];
  const owner = { townId: town.id, year: context.year, payee, scope };
  return { transfers: toTransfers(page.blocks, owner), cutOff: page.cutOff };
}

/** What the education fund paid in one year to everyone seated in the town. The hints are staff's classes. */
export async function readFnde(
  { town, last, hints: staffClasses }: TownRequest<Map<string, PayeeClass>>,
  context: ReadContext,
): Promise<FndeReading> {
  const list = await askFnde(town, context);
  const memo = memoSchema.catch({}).parse(last?.memo);
  if (list.kind === 'nothing') {
    refuseEmptyClosedYear('The FNDE lists no payee', town, context);
    if (last?.recordCount) {
      throw new SourceFailure('inconsistent', "The FNDE's list of payees is suddenly empty");
    }
  }
  const listed = new Map(payeesOn(list, town, context.year).map(payee => [payee.cnpj, payee]));
  // A payee that drops off the list is still asked for, so that a short list loses no money.
  const dropped = Object.entries(memo)
    .filter(([cnpj, { rows }]) => rows > 0 && !listed.has(cnpj))
    .map(([cnpj, { name }]) => ({ cnpj, name }));
  const payees = [...listed.values(), ...dropped].map(payee => ({
    ...payee,
    inferredClass: inferPayeeClass(payee, town.cnpj),
  }));

  const transfers: TransferRecord[] = [];
  const cnpjsRead = new Set<string>();
  const otherPages = new SideRequests();
  let partial = false;
  let dataUpTo = list.cutOff;
  for (const { inferredClass, ...payee } of payees) {
    const { cnpj, name } = payee;
    const payeeClass = staffClasses.get(cnpj) ?? inferredClass;
    const isOwn = payeeClass === 'municipal';
    const age = intervalsSince(memo[cnpj]?.readOn, context);
    if (!isOwn && age < 1) {
      continue;
    }
    const read = () => readPayee(payee, payeeClass, town, context);
    const reply = isOwn ? { answer: await read() } : await otherPages.attempt(read);
    if (!reply) {
      // It is asked again on the next run. What is held of it stands for one more interval.
      partial ||= payeeClass === 'school' && age >= 2;
      continue;
    }
    const page = reply.answer;
    // An empty page withdraws a school's rows only when the list has dropped the school too.
    const replaces = page !== undefined || !listed.has(cnpj);
    const rows = replaces ? (page?.transfers.length ?? 0) : (memo[cnpj]?.rows ?? 0);
    memo[cnpj] = { name, readOn: context.today, rows };
    if (replaces) {
      cnpjsRead.add(cnpj);
      transfers.push(...(page?.transfers ?? []));
    }
    if (page && isOwn && page.cutOff < dataUpTo) {
      dataUpTo = page.cutOff;
    }
  }
  const recordCount = Object.values(memo).reduce((count, { rows }) => count + rows, 0);
  const { missed, firstCause } = otherPages;
  const warnings = missed
    ? [`${missed} page(s) of schools or other payees could not be read. ${firstCause}`]
    : [];
  return { transfers, payees, cnpjsRead, recordCount, dataUpTo, memo, partial, warnings };
}
