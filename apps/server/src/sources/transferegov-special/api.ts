import * as z from 'zod';
import type { SourceClient } from '../client';
import { reaisField } from '../fields';
import { lookUpRows } from '../pagedLookUp';
import { optionalDay, optionalText, requiredText } from '../projectRecords';

const BASE = 'https://api-publica.transferegov.gestao.gov.br/especiais';

const route =
  <Row>(path: string, filter: string, key: keyof Row, row: z.ZodType<Row>) =>
  (client: SourceClient, value: string | number) =>
    lookUpRows(client, { url: `${BASE}/${path}`, by: [filter, value], row, key });

/** Null is an answer, but a field that is gone means it was renamed. */
const present = <T>(field: z.ZodType<T, string | null | undefined>) =>
  z
    .custom<string | null | undefined>(value => value !== undefined, 'expected the field')
    .pipe(field);

export const beneficiariesOf = route(
  'beneficiarios-especiais',
  'cnpj_beneficiario',
  'id_beneficiario',
  z.object({ id_beneficiario: z.int() }),
);

const planSchema = z.object({
  id_plano_acao: z.int(),
  codigo_plano_acao: requiredText,
  numero_emenda_parlamentar_plano_acao: z.int(),
  ano_emenda_parlamentar_plano_acao: z.int().min(2000).max(2199),
  nome_parlamentar_emenda_plano_acao: optionalText,
  situacao_plano_acao: requiredText,
  motivo_impedimento_plano_acao: optionalText,
  valor_custeio_plano_acao: reaisField.nullable(),
  valor_investimento_plano_acao: reaisField.nullable(),
  nome_objeto: optionalText,
  codigo_descricao_areas_politicas_publicas_plano_acao: optionalText,
});
export type Plan = z.infer<typeof planSchema>;
export const plansOf = route(
  'planos-acao-especiais',
  'id_beneficiario',
  'id_plano_acao',
  planSchema,
);

export const commitmentsOf = route(
  'empenhos-especiais',
  'id_plano_acao',
  'id_empenho',
  z.object({
    id_empenho: z.int(),
    descricao_situacao_empenho: requiredText,
    descricao_tipo_documento_empenho: optionalText,
    valor_empenho: reaisField,
  }),
);

export const documentsOf = route(
  'documentos-habeis-especiais',
  'id_empenho',
  'id_dh',
  z.object({ id_dh: z.int(), valor_dh: reaisField }),
);

export const ordersOf = route(
  'ordens-pagamentos-ordens-bancarias-especiais',
  'id_dh',
  'id_op_ob',
  z
    .object({
      id_op_ob: z.int(),
      numero_ordem_bancaria: present(optionalText),
      data_emissao_ob: present(optionalDay),
      descricao_situacao_op: optionalText,
    })
    .refine(order => !order.numero_ordem_bancaria || order.data_emissao_ob, {
      path: ['data_emissao_ob'],
      error: 'expected the day of the bank order',
    }),
);

export const executorsOf = route(
  'executores-especiais',
  'id_plano_acao',
  'id_executor',
  z.object({ id_executor: z.int(), objeto_executor: optionalText }),
);

export const workPlansOf = route(
  'planos-trabalho-especiais',
  'id_plano_acao',
  'id_plano_trabalho',
  z.object({
    id_plano_trabalho: z.int(),
    situacao_plano_trabalho: optionalText,
    data_inicio_execucao_plano_trabalho: optionalDay,
    data_fim_execucao_plano_trabalho: optionalDay,
  }),
);
