import type { Bilingual, EntityType } from '../core';
import { formatThreshold } from './facts';
import type { RuleFields } from './rules';

type Described = Pick<RuleFields, 'entityType' | 'condition' | 'threshold'>;

const ANY_ITEM: Record<EntityType, Bilingual> = {
  transfer: { pt: 'qualquer programa', en: 'any program' },
  amendment: { pt: 'qualquer emenda', en: 'any amendment' },
  work: { pt: 'qualquer obra', en: 'any work' },
  indicator: { pt: 'qualquer indicador percentual', en: 'any percentage indicator' },
};

function happening({ condition, entityType, threshold }: Described): Bilingual {
  switch (condition) {
    case 'new_transfer':
      return { pt: 'fizer um repasse', en: 'pays' };
    case 'late_or_short':
      return { pt: 'tiver parcela atrasada ou menor', en: 'has a late or short instalment' };
    case 'payment_received':
      return { pt: 'tiver um pagamento', en: 'gets a payment' };
    case 'status_changed':
      return { pt: 'mudar de situação', en: 'changes status' };
    case 'overdue':
      return { pt: 'passar do prazo', en: 'is overdue' };
    case 'pct_below': {
      const pct = threshold === null ? '…' : `${formatThreshold(threshold)}%`;
      return entityType === 'indicator'
        ? { pt: `estiver abaixo de ${pct}`, en: `is below ${pct}` }
        : { pt: `tiver execução abaixo de ${pct}`, en: `has execution below ${pct}` };
    }
  }
}

/** A rule read back as a sentence. `itemName` is null for a rule on a whole module. */
export function describeRule(rule: Described, itemName: string | null): Bilingual {
  const quoted = `“${itemName}”`;
  const subject = itemName === null ? ANY_ITEM[rule.entityType] : { pt: quoted, en: quoted };
  const verb = happening(rule);
  return {
    pt: `Avisar quando ${subject.pt} ${verb.pt}`,
    en: `Tell me when ${subject.en} ${verb.en}`,
  };
}
