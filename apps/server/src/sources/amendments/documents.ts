import { toCents } from '@monitor-fiscal/domain';
import type { AmendmentType } from '@monitor-fiscal/domain/amendments';
import * as z from 'zod';
import type { AmendmentRecord, PaymentRecord } from '../projectRecords';
import { stableId } from '../stableId';
import { readZippedCsv } from '../zippedCsv';
import { type CellReaders, cellReaders } from './cells';

const TOWN = 'Código IBGE do município de aplicação do recurso';
const MODALITY = 'Código Modalidade Aplicação Despesa';
const SPECIAL_TRANSFER_ACTION = '0EC2';

// Each amount means something only in its own phase, so a cell is parsed only where it is used.
const rowSchema = z.object({
  [TOWN]: z.string(),
  [MODALITY]: z.string(),
  'Código da Emenda': z.string(),
  'Ano da Emenda': z.string(),
  'Nome do Autor da Emenda': z.string(),
  'Tipo de Emenda': z.string(),
  'Fase da despesa': z.string(),
  'Valor Empenhado': z.string(),
  'Valor Pago': z.string(),
  'Data Documento': z.string(),
  'Código Documento': z.string(),
  'Código Ação': z.string(),
  Ação: z.string(),
  'Linguagem Cidadã': z.string(),
});
type Row = z.infer<typeof rowSchema>;

/** One town's documents in one yearly file, added up by amendment. */
class TownShares {
  /** Rows left out because they name no amendment. */
  uncodedRows = 0;
  private readonly shares = new Map<string, AmendmentRecord>();
  private readonly payments = new Map<string, PaymentRecord>();

  constructor(private readonly read: CellReaders) {}

  add(row: Row): void {
    if (!/^\d{12}$/.test(row['Código da Emenda'])) {
      this.uncodedRows++;
      return;
    }
    const type = this.read.type(row);
    const phase = this.read.phase(row);
    // Special transfers come from their own source, and would otherwise count twice.
    if (type === 'special' || row['Código Ação'] === SPECIAL_TRANSFER_ACTION) {
      return;
    }
    if (phase === 'empenho') {
      const share = this.shareOf(row, type);
      share.committedCents = toCents(share.committedCents + this.read.committed(row));
    } else if (phase === 'pagamento') {
      this.addPayment(this.shareOf(row, type), row);
    }
  }

  records = (): AmendmentRecord[] => [...this.shares.values()];

  /** Two identical rows in one bank order are two real amounts, so rows are summed, never merged. */
  private addPayment(share: AmendmentRecord, row: Row): void {
    const cents = this.read.paid(row);
    const date = this.read.date(row);
    const document = this.read.document(row);
    const id = stableId('amendments', row[TOWN], share.code, document);
    let payment = this.payments.get(id);
    if (!payment) {
      payment = { id, date, amountCents: 0, document };
      this.payments.set(id, payment);
      share.payments.push(payment);
    }
    payment.amountCents = toCents(payment.amountCents + cents);
  }

  private shareOf(row: Row, type: AmendmentType): AmendmentRecord {
    const code = row['Código da Emenda'];
    let share = this.shares.get(code);
    if (!share) {
      share = {
        id: stableId('amendments', row[TOWN], code),
        type,
        year: this.read.year(row),
        code,
        author: this.read.author(row),
        object: this.read.plainWords(row) || this.read.action(row),
        committedCents: 0,
        actionPlan: null,
        plan: null,
        sourceRef: code,
        payments: [],
      };
      this.shares.set(code, share);
    }
    return share;
  }
}

/** One pass over a year's ZIP, for all these towns. */
export async function readDocuments(path: string, year: number, townIds: string[]) {
  const member = `${year}_EmendasParlamentares_PorDocumento.csv`;
  const read = cellReaders(member);
  const towns = new Map(townIds.map(id => [id, new TownShares(read)]));
  const where = {
    [TOWN]: (id: string) => towns.has(id),
    // Paid to the municipality or one of its funds, and not merely spent inside its borders.
    [MODALITY]: (code: string) => code === '40' || code === '41',
  };
  const rowCount = await readZippedCsv(
    path,
    { member, encoding: 'windows-1252', row: rowSchema, where },
    row => towns.get(row[TOWN])?.add(row),
  );
  return { rowCount, towns };
}
