import { centsFromReais, sixDigitCode } from '@monitor-fiscal/domain';
import { type IndicatorCode, INDICATORS } from '@monitor-fiscal/domain/indicators';
import * as z from 'zod';
import { expectShape, SourceFailure } from '../failure';
import { parsedText } from '../fields';
import { bimonthlySource } from '../indicators';

const BASE =
  'https://www.fnde.gov.br/olinda-ide/servico/DADOS_ABERTOS_SIOPE/versao/v1/odata/' +
  'Indicadores_Siope(Ano_Consulta=@Ano_Consulta,Num_Peri=@Num_Peri,Sig_UF=@Sig_UF)';
const MAX_ROWS = 2000;

interface Mapping {
  code: IndicatorCode;
  /** FNDE's published number. It is text: 2.1 is not 2.10. */
  number: string;
  minimumFrom?: string;
  /** SIOPE writes 0 for "does not apply". It is a real zero only if one of these is not 0. */
  zeroCountsWith?: string[];
}

const VAAT = ['1.5', '1.6', '1.7'];
const MAPPINGS: Mapping[] = [
  { code: 'education_minimum', number: '1.1' },
  { code: 'fundeb_pay', number: '1.2' },
  { code: 'fundeb_unspent', number: '1.4', zeroCountsWith: ['1.2'] },
  { code: 'fundeb_full_time', number: '1.9' },
  { code: 'vaat_capital', number: '1.5', zeroCountsWith: VAAT },
  { code: 'vaat_early_years', number: '1.6', minimumFrom: '1.7', zeroCountsWith: VAAT },
  { code: 'education_spent', number: '8.2', minimumFrom: '8.1' },
  { code: 'education_share', number: '2.8' },
  { code: 'per_pupil', number: '4.8' },
  { code: 'per_pupil_early_years', number: '4.1' },
  { code: 'per_pupil_primary', number: '4.2' },
];

const rowSchema = z.object({
  TIPO: z.enum(['Municipal', 'Estadual']),
  NUM_ANO: z.int(),
  NUM_PERI: z.int(),
  COD_MUNI: z.int().nullable(),
  COD_EXIB: z.string(),
  VAL_INDI: z.string().nullable(),
});
type Row = z.infer<typeof rowSchema>;
const replySchema = z.object({ value: z.array(rowSchema) });

const figureSchema = z.object({
  VAL_INDI: parsedText(
    text => (/^-?(\d{1,13}(\.\d+)?|\.\d+)$/.test(text) ? Number(text) : null),
    'a number like 19.59',
  ).nullable(),
});

/** Null when the indicator is absent or blank. */
function figureOf(rows: Row[], number: string): number | null {
  const [row, repeat] = rows.filter(each => each.COD_EXIB === number);
  if (repeat) {
    throw new SourceFailure('inconsistent', `SIOPE sent indicator ${number} twice`);
  }
  return row ? expectShape(figureSchema, row, `SIOPE indicator ${number}`).VAL_INDI : null;
}

function indicatorsIn(rows: Row[]) {
  return MAPPINGS.flatMap(({ code, number, minimumFrom, zeroCountsWith = [] }) => {
    const figure = figureOf(rows, number);
    if (figure === null || (figure === 0 && !zeroCountsWith.some(each => figureOf(rows, each)))) {
      return [];
    }
    const inUnit = (raw: number) => (INDICATORS[code].unit === 'brl' ? centsFromReais(raw) : raw);
    const minimum = minimumFrom ? figureOf(rows, minimumFrom) : null;
    return { code, value: inUnit(figure), ownMinimum: minimum ? inUnit(minimum) : null };
  });
}

export const siope = bimonthlySource('siope', async (town, bimester, { client, year }) => {
  const townCode = Number(sixDigitCode(town.id));
  // Written by hand: the service refuses `+` for a space.
  const url =
    `${BASE}?@Ano_Consulta=${year}&@Num_Peri=${bimester}&@Sig_UF='${town.state}'` +
    `&$top=${MAX_ROWS}&$skip=0&$format=json&$filter=COD_MUNI%20eq%20${townCode}`;
  const { value } = await client.json({ url }, replySchema);
  const municipal = value.filter(row => row.TIPO === 'Municipal');
  const rows = municipal.filter(row => row.COD_MUNI === townCode);
  if (value.length >= MAX_ROWS || (rows.length === 0 && municipal.length > 0)) {
    throw new SourceFailure('inconsistent', 'SIOPE answered about other municipalities');
  }
  if (rows.some(row => row.NUM_ANO !== year || row.NUM_PERI !== bimester)) {
    throw new SourceFailure('inconsistent', 'SIOPE answered about another period');
  }
  if (rows.length > 0 && !rows.some(row => row.COD_EXIB === '1.1')) {
    throw new SourceFailure('changed', 'SIOPE sent no indicator 1.1 in COD_EXIB');
  }
  return indicatorsIn(rows);
});
