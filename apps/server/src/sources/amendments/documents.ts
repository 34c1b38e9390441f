import { asProperName, asSentence, foldText, toCents } from '@monitor-fiscal/domain';
import { type AmendmentType, withoutNote } from '@monitor-fiscal/domain/amendments';
import * as z from 'zod';
import { expectShape } from '../failure';
import { amountField, dayField, parsedText } from '../fields';
import {
  type AmendmentRecord,
  cleanText,
  type PaymentRecord,
  requiredText,
} from '../projectRecords';
import { stableId } from '../stableId';
import { readZippedCsv } from '../zippedCsv';

const TOWN = 'Código IBGE do município de aplicação do recurso';
const MODALITY = 'Código Modalidade Aplicação Despesa';
const SPECIAL_TRANSFER_ACTION = '0EC2';

const TYPE_WORDS: [string, AmendmentType][] = [
  ['especia', 'special'],
  ['individual', 'individual'],
  ['bancada', 'caucus'],
  ['comiss', 'committee'],
  ['relator', 'rapporteur'],
];

function parseType(text: string): AmendmentType | null {
  const lower = text.toLowerCase();
  return TYPE_WORDS.find(([word]) => lower.includes(word))?.[1] ?? null;
}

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

const kindSchema = z.object({
  'Tipo de Emenda': parsedText(parseType, 'a known type of amendment'),
  'Fase da despesa': z
    .string()
    .transform(foldText)
    .pipe(z.enum(['empenho', 'liquidacao', 'pagamento'])),
});
const yearSchema = z.object({ 'Ano da Emenda': z.string().regex(/^20\d\d$/) });
const commitmentSchema = z.object({ 'Valor Empenhado': amountField });
const paymentSchema = z.object({
  'Valor Pago': amountField,
  'Data Documento': dayField,
  'Código Documento': requiredText,
});

/** One town's documents in one yearly file, added up by amendment. */
class TownShares {
  /** Rows left out because they name no amendment. */
  uncodedRows = 0;
  private readonly shares = new Map<string, AmendmentRecord>();
  private readonly payments = new Map<string, PaymentRecord>();

  constructor(private readonly file: string) {}

  add(row: Row): void {
    if (!/^\d{12}$/.test(row['Código da Emenda'])) {
      this.uncodedRows++;
      return;
    }
    const kind = expectShape(kindSchema, row, this.file);
    const { 'Tipo de Emenda': type, 'Fase da despesa': phase } = kind;
    // Special transfers come from their own source, and would otherwise count twice.
    if (type === 'special' || row['Código Ação'] === SPECIAL_TRANSFER_ACTION) {
      return;
    }
    if (phase === 'empenho') {
      const share = this.shareOf(row, type);
      const amount = expectShape(commitmentSchema, row, this.file)['Valor Empenhado'];
      share.committedCents = toCents(share.committedCents + amount);
    } else if (phase === 'pagamento') {
      this.addPayment(this.shareOf(row, type), row);
    }
  }

  records = (): AmendmentRecord[] => [...this.shares.values()];

  /** Two identical rows in one bank order are two real amounts, so rows are summed, never merged. */
  private addPayment(share: AmendmentRecord, row: Row): void {
    const fields = expectShape(paymentSchema, row, this.file);
    const document = fields['Código Documento'];
    const key = `${share.code} ${document}`;
    let payment = this.payments.get(key);
    if (!payment) {
      const id = stableId('amendments', row[TOWN], share.code, document);
      payment = { id, date: fields['Data Documento'], amountCents: 0, document };
      this.payments.set(key, payment);
      share.payments.push(payment);
    }
    payment.amountCents = toCents(payment.amountCents + fields['Valor Pago']);
  }

  private shareOf(row: Row, type: AmendmentType): AmendmentRecord {
    const code = row['Código da Emenda'];
    let share = this.shares.get(code);
    if (!share) {
      share = {
        id: stableId('amendments', row[TOWN], code),
        type,
        year: Number(expectShape(yearSchema, row, this.file)['Ano da Emenda']),
        code,
        author: asProperName(withoutNote(cleanText(row['Nome do Autor da Emenda']) ?? '')),
        object: asSentence(cleanText(row['Linguagem Cidadã']) ?? cleanText(row.Ação) ?? ''),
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
  const towns = new Map(townIds.map(id => [id, new TownShares(member)]));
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
