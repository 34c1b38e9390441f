import { asProperName, asSentence, foldText } from '@monitor-fiscal/domain';
import { type AmendmentType, withoutNote } from '@monitor-fiscal/domain/amendments';
import * as z from 'zod';
import { expectShape } from '../failure';
import { amountField, dayField, parsedText } from '../fields';
import { cleanText, requiredText } from '../projectRecords';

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

const typeField = parsedText(parseType, 'a known type of amendment');
const phaseField = z
  .string()
  .transform(foldText)
  .pipe(z.enum(['empenho', 'liquidacao', 'pagamento']));
const yearField = z
  .string()
  .regex(/^20\d\d$/)
  .transform(Number);
const authorField = z.string().transform(cell => asProperName(withoutNote(cleanText(cell) ?? '')));
const sentenceField = z.string().transform(cell => asSentence(cleanText(cell) ?? ''));

/** Gives, for each column of one file, the function that checks and reads its cell in a row. */
export function cellReaders(file: string) {
  function column<Name extends string, Value>(name: Name, field: z.ZodType<Value, string>) {
    return (row: Record<Name, string>) => expectShape(field, row[name], file, name);
  }

  /** A few hundred values fill the whole column, so each is read once. */
  function repeating<Name extends string, Value>(name: Name, field: z.ZodType<Value, string>) {
    const read = column(name, field);
    const known = new Map<string, Value>();
    return (row: Record<Name, string>): Value => {
      let value = known.get(row[name]);
      if (value === undefined) {
        value = read(row);
        known.set(row[name], value);
      }
      return value;
    };
  }

  return {
    type: repeating('Tipo de Emenda', typeField),
    phase: repeating('Fase da despesa', phaseField),
    year: repeating('Ano da Emenda', yearField),
    author: repeating('Nome do Autor da Emenda', authorField),
    plainWords: repeating('Linguagem Cidadã', sentenceField),
    action: repeating('Ação', sentenceField),
    date: repeating('Data Documento', dayField),
    document: column('Código Documento', requiredText),
    committed: column('Valor Empenhado', amountField),
    paid: column('Valor Pago', amountField),
  };
}
export type CellReaders = ReturnType<typeof cellReaders>;
