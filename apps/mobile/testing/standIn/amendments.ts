import { Refusal, shiftDay, yearOf } from '@monitor-fiscal/domain';
import {
  type AmendmentDetail,
  executionPct,
  getAmendment,
  listAmendments,
} from '@monitor-fiscal/domain/amendments';
import type { StandInPart } from './server';

const idOf = (serial: number) => `a3e0d000-0000-4000-8000-00000000000${serial}`;

export const amendmentsPart: StandInPart = ({ serve, me, today }) => {
  const year = yearOf(today) - 1;
  const amounts = { committedCents: 200_000_00, paidCents: 50_000_00 };
  const individual: AmendmentDetail = {
    ...amounts,
    id: idOf(1),
    municipalityId: me.municipality.id,
    type: 'individual',
    year,
    code: `${year}99010001`,
    author: 'Deputada Fictícia A',
    affiliation: { party: 'PFA', state: me.municipality.state },
    object: 'Reforma da quadra poliesportiva',
    executionPct: executionPct(amounts),
    actionPlan: null,
    plan: null,
    sourceRef: `${year}99010001`,
    withdrawn: false,
    payments: [-10_000_00, 60_000_00].map((amountCents, age) => ({
      id: idOf(3 + age),
      amendmentId: idOf(1),
      date: shiftDay(today, -30 * (age + 1)),
      amountCents,
      document: `${year}OB00004${age}`,
    })),
  };
  const blocked: AmendmentDetail = {
    ...individual,
    id: idOf(2),
    type: 'special',
    author: 'Senadora Fictícia C',
    object: 'Iluminação pública',
    committedCents: 0,
    paidCents: 0,
    executionPct: null,
    actionPlan: 'Troca das luminárias do centro.',
    plan: {
      code: `0903${year}-000001`,
      status: 'Impedido',
      blocked: true,
      blockedReason: 'Enviado fora do prazo.',
      plannedCents: 300_000_00,
      workPlanStatus: null,
      startsOn: null,
      endsOn: null,
    },
    payments: [],
  };
  const rows = [individual, blocked];

  serve(listAmendments, ({ query }) => ({
    items: rows
      .filter(row => row.type === (query.type ?? row.type) && row.year === (query.year ?? row.year))
      .map(({ payments, ...amendment }) => amendment),
    nextCursor: null,
  }));
  serve(getAmendment, ({ params }) => {
    const amendment = rows.find(row => row.id === params.id);
    if (!amendment) {
      throw new Refusal('not_found', 'No such amendment');
    }
    return amendment;
  });
};
