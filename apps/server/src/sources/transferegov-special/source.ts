import { isDeepStrictEqual } from 'node:util';
import { asProperName, asSentence, dayIn } from '@monitor-fiscal/domain';
import { withoutNote } from '@monitor-fiscal/domain/amendments';
import * as z from 'zod';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';
import type { AmendmentRecord } from '../projectRecords';
import type { TownSource } from '../source';
import { stableId } from '../stableId';
import { beneficiariesOf, executorsOf, type Plan, plansOf, workPlansOf } from './api';
import { readPlanMoney } from './money';
import { isSettled, turnHasCome } from './rota';

/** The plans that had a bank order at the last reading. */
const memoSchema = z.array(z.int()).catch([]);

/** `15-Urbanismo / 451-Infraestrutura Urbana , 26-...` without its budget codes. */
const policyAreas = (plan: Plan) =>
  plan.codigo_descricao_areas_politicas_publicas_plano_acao
    ?.replace(/\b\d{1,3}-/g, '')
    .replaceAll(' , ', '; ');

/** What the town's list of plans tells, with no further request. */
function factsOf(plan: Plan) {
  const blocked = /^impedido/i.test(plan.situacao_plano_acao);
  const reason = blocked ? plan.motivo_impedimento_plano_acao : null;
  return {
    code: plan.codigo_plano_acao,
    status: asSentence(plan.situacao_plano_acao.replaceAll('_', ' ')),
    blocked,
    blockedReason: reason && asSentence(reason),
    plannedCents: (plan.valor_custeio_plano_acao ?? 0) + (plan.valor_investimento_plano_acao ?? 0),
  };
}

const hasSameFacts = (plan: Plan, held: AmendmentRecord) =>
  isDeepStrictEqual({ ...held.plan, ...factsOf(plan) }, held.plan);

async function describePlan(client: SourceClient, plan: Plan) {
  const executors = await executorsOf(client, plan.id_plano_acao);
  const [workPlan] = (await workPlansOf(client, plan.id_plano_acao)).sort(
    (a, b) => b.id_plano_trabalho - a.id_plano_trabalho,
  );
  const aims = new Set(executors.flatMap(each => each.objeto_executor ?? []).map(asSentence));
  const purpose = [...aims].join('\n') || undefined;
  const object = asSentence(plan.nome_objeto ?? purpose ?? policyAreas(plan) ?? '');
  return {
    object,
    actionPlan: purpose ?? object,
    plan: {
      ...factsOf(plan),
      workPlanStatus: workPlan?.situacao_plano_trabalho ?? null,
      startsOn: workPlan?.data_inicio_execucao_plano_trabalho ?? null,
      endsOn: workPlan?.data_fim_execucao_plano_trabalho ?? null,
    },
  };
}

/** One record for each action plan of the city hall. The hints are the records held. */
export const specialTransfersSource: TownSource<AmendmentRecord, AmendmentRecord[]> = {
  id: 'transferegov-special',
  yearly: false,
  async read({ town, last, hints }, { client, today }) {
    const plans: Plan[] = [];
    for (const beneficiary of await beneficiariesOf(client, town.cnpj)) {
      plans.push(...(await plansOf(client, beneficiary.id_beneficiario)));
    }
    const paidBefore = memoSchema.parse(last?.memo);
    const paidNow: number[] = [];
    const records: AmendmentRecord[] = [];
    for (const plan of plans) {
      const planId = plan.id_plano_acao;
      const held = hints.find(record => record.sourceRef === String(planId));
      // Five requests for each of the country's plans would not fit in a day.
      const canWait =
        last && !turnHasCome(planId, dayIn(town.timeZone, new Date(last.readAt)), today);
      if (held && canWait && isSettled(held, today) && hasSameFacts(plan, held)) {
        records.push(held);
        paidNow.push(...paidBefore.filter(id => id === planId));
        continue;
      }
      const { committedCents, payments, hasBankOrder } = await readPlanMoney(
        client,
        town.id,
        planId,
      );
      if (hasBankOrder) {
        paidNow.push(planId);
      } else if (paidBefore.includes(planId)) {
        throw new SourceFailure('inconsistent', `Plan ${planId} suddenly has no bank order`);
      }
      const described = await describePlan(client, plan);
      records.push({
        ...described,
        id: stableId('transferegov-special', town.id, planId),
        type: 'special',
        year: plan.ano_emenda_parlamentar_plano_acao,
        code: String(plan.numero_emenda_parlamentar_plano_acao),
        author: asProperName(withoutNote(plan.nome_parlamentar_emenda_plano_acao ?? '')),
        // A plan blocked before any payment will not bring its money.
        committedCents: described.plan.blocked && payments.length === 0 ? 0 : committedCents,
        sourceRef: String(planId),
        payments,
      });
    }
    return { records, memo: paidNow };
  },
};
