import * as z from 'zod';
import {
  type Bilingual,
  centsSchema,
  daySchema,
  formatBrazilianDay,
  formatBrl,
  formatDecimal,
} from '../core';
import { fundSchema } from '../transfers';
import { type WorkStatus, workStatusSchema } from '../works';

const arrivedSchema = z.object({
  count: z.int(),
  totalCents: centsSchema,
  from: daySchema,
  to: daySchema,
});

/** What an alert says, frozen when it fired. */
export const alertFactSchema = z.discriminatedUnion('kind', [
  arrivedSchema.extend({
    kind: z.literal('transfers'),
    fund: fundSchema,
    programId: z.string(),
  }),
  arrivedSchema.extend({ kind: z.literal('payments') }),
  z.object({ kind: z.literal('late'), instalment: z.int(), expectedBy: daySchema }),
  z.object({
    kind: z.literal('short'),
    instalment: z.int(),
    receivedCents: centsSchema,
    usualCents: centsSchema,
  }),
  z.object({ kind: z.literal('below'), pct: z.number(), threshold: z.number() }),
  z.object({ kind: z.literal('status'), was: workStatusSchema, is: workStatusSchema }),
  z.object({ kind: z.literal('overdue'), plannedEnd: daySchema }),
  /** Stands in for one entry each, when a rule finds too many items at once. */
  z.object({ kind: z.literal('many'), count: z.int() }),
]);
export type AlertFact = z.infer<typeof alertFactSchema>;

export const STATUS_WORDS: Record<WorkStatus, Bilingual> = {
  not_started: { pt: 'não iniciada', en: 'not started' },
  in_progress: { pt: 'em andamento', en: 'in progress' },
  delayed: { pt: 'atrasada', en: 'delayed' },
  paralyzed: { pt: 'paralisada', en: 'paralyzed' },
  completed: { pt: 'concluída', en: 'completed' },
  cancelled: { pt: 'cancelada', en: 'cancelled' },
};

/** `37,5`: up to two decimals, as a threshold is typed, and no trailing zero. */
export const formatThreshold = (pct: number): string =>
  formatDecimal(pct, 2).replace(/,00$|0$/, '');

export function describeFact(fact: AlertFact): Bilingual {
  switch (fact.kind) {
    case 'transfers':
    case 'payments': {
      const total = formatBrl(fact.totalCents);
      const [pt, en] =
        fact.kind === 'transfers' ? ['repasse', 'transfer'] : ['pagamento', 'payment'];
      return fact.count === 1
        ? { pt: `Novo ${pt} de ${total}`, en: `New ${en} of ${total}` }
        : {
            pt: `${fact.count} novos ${pt}s, no total de ${total}`,
            en: `${fact.count} new ${en}s, ${total} in all`,
          };
    }
    case 'late': {
      const day = formatBrazilianDay(fact.expectedBy);
      return {
        pt: `A parcela ${fact.instalment} costuma sair até ${day} e ainda não apareceu`,
        en: `Instalment ${fact.instalment} usually comes by ${day} and has not appeared`,
      };
    }
    case 'short': {
      const [received, usual] = [formatBrl(fact.receivedCents), formatBrl(fact.usualCents)];
      return {
        pt: `A parcela ${fact.instalment} veio com ${received}; o comum é ${usual}`,
        en: `Instalment ${fact.instalment} came to ${received}; the usual is ${usual}`,
      };
    }
    case 'below': {
      const [pct, threshold] = [formatThreshold(fact.pct), formatThreshold(fact.threshold)];
      return {
        pt: `Está em ${pct}%, abaixo de ${threshold}%`,
        en: `Stands at ${pct}%, below ${threshold}%`,
      };
    }
    case 'status': {
      const [was, is] = [STATUS_WORDS[fact.was], STATUS_WORDS[fact.is]];
      return {
        pt: `Estava ${was.pt} e agora está ${is.pt}`,
        en: `Went from ${was.en} to ${is.en}`,
      };
    }
    case 'overdue': {
      const day = formatBrazilianDay(fact.plannedEnd);
      return { pt: `Passou do prazo, que era ${day}`, en: `Is past its end date, ${day}` };
    }
    case 'many':
      return {
        pt: `${fact.count} itens atendem a esta regra`,
        en: `${fact.count} items meet this rule`,
      };
  }
}

export const alertTitle = (name: Bilingual, fact: AlertFact): string =>
  `${name.pt}: ${describeFact(fact).pt}`;
