import { foldText } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import { readRows, type Scope, scopedRow } from './api';

export const deliverySchema = z.object({
  report: z.enum(['msc', 'rreo', 'rgf']),
  period: z.int(),
  /** Its length: 1 for the MSC, 2 for the RREO, 4 or 6 for the RGF. */
  months: z.int(),
  simplified: z.boolean(),
  /** When it was last sent, in milliseconds. Null when the Treasury does not say. */
  sentAt: z.number().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const lastMonthOf = ({ period, months }: Delivery) => period * months;
export const nameOfDelivery = ({ report, period, months }: Delivery) =>
  `${report.toUpperCase()} ${period}/${12 / months}`;

/** By prefix, since the simplified reports have longer names. */
const REPORTS = [
  { report: 'msc', prefix: 'msc agregada', months: 1 },
  { report: 'rreo', prefix: 'relatorio resumido', months: 2 },
  { report: 'rgf', prefix: 'relatorio de gestao fiscal', months: 4 },
] as const;
const NOT_NEEDED = ['msc encerramento', 'balanco anual'];

const rowSchema = scopedRow.extend({
  entregavel: z.string().transform(foldText),
  periodo: z.int().min(1),
  periodicidade: z.string(),
  tipo_relatorio: z.string().nullable(),
  data_status: z.iso.datetime({ offset: true }).transform(Date.parse).nullable(),
});

/** What the town has sent. The council and the city hall each have a row, and the later counts. */
export async function readDeliveries(scope: Scope): Promise<Delivery[]> {
  const rows = await readRows(scope, {
    route: 'extrato_entregas',
    parameters: { an_referencia: scope.year },
    row: rowSchema,
  });
  const deliveries = new Map<string, Delivery>();
  for (const row of rows.sort((a, b) => (a.data_status ?? 0) - (b.data_status ?? 0))) {
    const known = REPORTS.find(({ prefix }) => row.entregavel.startsWith(prefix));
    if (!known) {
      continue;
    }
    const halfYearly = known.report === 'rgf' && row.periodicidade === 'S';
    const delivery = {
      report: known.report,
      period: row.periodo,
      months: halfYearly ? 6 : known.months,
      simplified: halfYearly || row.tipo_relatorio === 'S' || row.entregavel.includes('simplific'),
      sentAt: row.data_status,
    };
    if (lastMonthOf(delivery) <= 12) {
      deliveries.set(nameOfDelivery(delivery), delivery);
    }
  }
  const isUnknown = (name: string) => !NOT_NEEDED.some(prefix => name.startsWith(prefix));
  if (deliveries.size === 0 && rows.some(row => isUnknown(row.entregavel))) {
    throw new SourceFailure('changed', 'Siconfi extrato_entregas changed at field entregavel');
  }
  return [...deliveries.values()];
}
