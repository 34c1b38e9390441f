import { foldText, sumCents } from '@monitor-fiscal/domain';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';
import type { PaymentRecord } from '../projectRecords';
import { stableId } from '../stableId';
import { commitmentsOf, documentsOf, ordersOf } from './api';

const isUndone = (label: string | null) => /anula|cancel/i.test(label ?? '');

/**
 * Follows a plan's commitments to their payable documents, which hold the amounts, and those to
 * their bank orders, which hold the dates. A draft commitment or an unpaid document counts nothing.
 */
export async function readPlanMoney(client: SourceClient, townId: string, planId: number) {
  const commitments = await commitmentsOf(client, planId);
  const sent = commitments.filter(each => foldText(each.descricao_situacao_empenho) === 'enviado');
  if (
    sent.some(each => each.valor_empenho > 0 && isUndone(each.descricao_tipo_documento_empenho))
  ) {
    const message = `Plan ${planId} has an annulled commitment, whose effect on the total is unknown`;
    throw new SourceFailure('changed', message);
  }

  const payments: PaymentRecord[] = [];
  let hasBankOrder = false;
  for (const commitment of commitments) {
    for (const payable of await documentsOf(client, commitment.id_empenho)) {
      const orders = await ordersOf(client, payable.id_dh);
      const issued = orders.filter(order => order.numero_ordem_bancaria);
      hasBankOrder ||= issued.length > 0;
      // A document is paid once: a second order for it replaces the first.
      const [order] = issued
        .filter(each => !isUndone(each.descricao_situacao_op))
        .sort((a, b) => b.id_op_ob - a.id_op_ob);
      if (order?.numero_ordem_bancaria && order.data_emissao_ob) {
        payments.push({
          id: stableId('transferegov-special', townId, planId, payable.id_dh),
          date: order.data_emissao_ob,
          amountCents: payable.valor_dh,
          document: order.numero_ordem_bancaria,
        });
      }
    }
  }
  return { committedCents: sumCents(sent, each => each.valor_empenho), payments, hasBankOrder };
}
