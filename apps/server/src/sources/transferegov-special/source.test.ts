import { expect, test } from 'vitest';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import {
  SPECIAL_TRANSFERS_API,
  specialTransfersRoutes,
} from '../../demo/projects/specialTransfers';
import { DEMO_TOWN } from '../../demo/world';
import { specialTransfersSource } from './source';

const today = '2027-01-06';
const PAID_PLAN = 202600;
const serve = specialTransfersRoutes({ town: DEMO_TOWN, today: () => today })[
  SPECIAL_TRANSFERS_API
];

/** Reads the fictional town, with each reply of one route passed through `change`. */
async function readWith(route, change, last = undefined) {
  const client = await clientServing({
    [SPECIAL_TRANSFERS_API]: async request => {
      const reply = await serve(request);
      return request.route.startsWith(route)
        ? jsonReply(change(JSON.parse(reply.body), request.query))
        : reply;
    },
  });
  return specialTransfersSource.read({ town: DEMO_TOWN, last, hints: [] }, { client, today });
}
const withRows = change => page => {
  const data = page.data.flatMap(change);
  return { data, total_items: data.length };
};
const withFields = fields => withRows(row => ({ ...row, ...fields }));
const paidAmounts = ({ records }) => records[0].payments.map(each => each.amountCents);

test('a blocked plan shows its reason and commits nothing, even with a commitment sent', async () => {
  const { records } = await readWith(
    'empenhos',
    withFields({ descricao_situacao_empenho: 'Enviado' }),
  );
  expect(records.map(each => each.committedCents)).toEqual([750_000_00, 0, 400_000_00]);
  expect(records[1].plan).toMatchObject({
    blocked: true,
    blockedReason: 'Plano de trabalho enviado fora do prazo.',
    plannedCents: 300_000_00,
  });
});

test('a draft commitment is not committed', async () => {
  const draft = { id_empenho: 1, descricao_situacao_empenho: 'Minuta de Empenho' };
  const { records } = await readWith(
    'empenhos',
    withRows(row => [row, { ...row, ...draft }]),
  );
  expect(records[0].committedCents).toBe(750_000_00);
});

test('a failed or cancelled order pays nothing, and a reissued one pays once', async () => {
  const failed = withFields({ numero_ordem_bancaria: null, data_emissao_ob: null });
  const cancelled = withFields({ descricao_situacao_op: 'OB Cancelada' });
  const reissued = withRows(row => [row, { ...row, id_op_ob: row.id_op_ob + 5 }]);
  expect(paidAmounts(await readWith('ordens', failed))).toEqual([]);
  expect(paidAmounts(await readWith('ordens', cancelled))).toEqual([]);
  expect(paidAmounts(await readWith('ordens', reissued))).toEqual([262_500_00, 187_500_00]);
});

test('a list is followed across its pages', async () => {
  const onePerPage = async request => {
    request.query.set('tamanho_da_pagina', '1');
    return serve(request);
  };
  const client = await clientServing({ [SPECIAL_TRANSFERS_API]: onePerPage });
  const reading = await specialTransfersSource.read(
    { town: DEMO_TOWN, hints: [] },
    { client, today },
  );
  expect([reading.records.length, paidAmounts(reading).length]).toEqual([3, 2]);
});

test.each([
  [
    'beneficiarios',
    withFields({ cnpj_beneficiario: '1' }),
    'ignored the filter on cnpj_beneficiario',
  ],
  ['planos-acao', withFields({ id_beneficiario: 1 }), 'ignored the filter on id_beneficiario'],
  ['empenhos', withFields({ id_plano_acao: 1 }), 'ignored the filter on id_plano_acao'],
  ['documentos', withFields({ id_empenho: 1 }), 'ignored the filter on id_empenho'],
  ['ordens', withFields({ id_dh: 1 }), 'ignored the filter on id_dh'],
  ['planos-acao', page => ({ ...page, total_items: 4 }), '3 distinct row(s) of the 4'],
  ['planos-acao', page => ({ ...page, total_items: 57_827 }), 'over 2000 rows'],
  ['ordens', withFields({ numero_ordem_bancaria: undefined }), 'field numero_ordem_bancaria'],
  ['ordens', withFields({ data_emissao_ob: null }), 'field data_emissao_ob'],
  ['documentos', withFields({ valor_dh: '1,00' }), 'field valor_dh'],
  ['empenhos', withFields({ descricao_tipo_documento_empenho: 'Anulação' }), 'annulled'],
])('a faulty %s reply is a failure (%#)', async (route, change, message) => {
  await expect(readWith(route, change)).rejects.toThrow(message);
});

test('a paid plan whose orders vanish is a failure, and not a plan that paid nothing', async () => {
  const { memo } = await readWith('ordens', page => page);
  const vanished = readWith(
    'ordens',
    withRows(() => []),
    { memo, readAt: '2027-01-05T15:00:00Z' },
  );
  await expect(vanished).rejects.toThrow(`Plan ${PAID_PLAN} suddenly has no bank order`);
});
