import { parseBrazilianAmount } from '@monitor-fiscal/domain';
import * as z from 'zod';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';
import { amountField, parsedText } from '../fields';
import { clampPct, optionalDay, optionalText, requiredText } from '../projectRecords';
import { type CsvTable, readZippedCsv } from '../zippedCsv';

const FOLDER = 'https://api-publica.transferegov.gestao.gov.br/downloads/dadosgov';

const optionalAmount = optionalText.pipe(amountField.nullable());
const optionalPct = optionalText.pipe(
  parsedText(parseBrazilianAmount, 'a percentage like 3,18')
    .transform(hundredths => clampPct(hundredths / 100))
    .nullable(),
);

/** Gives the function that downloads this table and resolves to the rows that pass `where`. */
const table =
  <Row extends z.ZodObject>(name: string, row: Row) =>
  (client: SourceClient, where: CsvTable<Row>['where'] = {}) =>
    client.download({ url: `${FOLDER}/${name}.zip` }, async ({ path }) => {
      const rows: z.output<Row>[] = [];
      const csv = { member: `${name}.csv`, encoding: 'utf8', row, where } as const;
      if ((await readZippedCsv(path, csv, each => rows.push(each))) === 0) {
        throw new SourceFailure('inconsistent', `${csv.member} has no rows`);
      }
      return rows;
    });

export const readLoads = table('data_carga_siconv', z.object({ data_carga: requiredText }));

export const readProposals = table(
  'siconv_proposta',
  z.object({
    ID_PROPOSTA: z.string(),
    COD_MUNIC_IBGE: z.string(),
    NATUREZA_JURIDICA: z.string(),
    MODALIDADE: z.string(),
    ENVIADA_MANDATARIA: z.string(),
    ITEM_INVESTIMENTO: z.string(),
    OBJETO_PROPOSTA: optionalText,
  }),
);

export const readAgreements = table(
  'siconv_convenio',
  z.object({
    ID_PROPOSTA: z.string(),
    IND_ASSINADO: z.string(),
    NR_CONVENIO: requiredText,
    SIT_CONVENIO: optionalText,
    DIA_INIC_VIGENC_CONV: optionalDay,
    DIA_FIM_VIGENC_CONV: optionalDay,
    DIA_FIM_VIGENC_ORIGINAL_CONV: optionalDay,
    VL_GLOBAL_CONV: optionalAmount,
  }),
);

export const readSummaries = table(
  'siconv_resumo_fisico_financeiro',
  z.object({ ID_PROPOSTA: z.string(), PERCENTUAL_EXECUCAO_RESUMO_FISICO_FINANCEIRO: optionalPct }),
);

export const readMeasurements = table(
  'siconv_acomp_obras_contratos_medicoes_modulo_empresas',
  z.object({ ID_PROPOSTA: z.string(), DATA_FIM_MEDICAO_OBJETO_ACOMPANHAMENTO_OBRA: optionalDay }),
);

export const readProjectLinks = table(
  'siconv_dados_obrasgov_geral',
  z.object({ nr_instrumento: z.string(), id_projeto_investimento: optionalText }),
);

export const readProjectReports = table(
  'siconv_execucao_fisica_cipi',
  z.object({
    id_projeto_investimento: z.string(),
    data_situacao: optionalDay,
    percentual_execucao: optionalPct,
  }),
);
