import {
  dayIn,
  formatBrazilianDay,
  lastDayOfGrace,
  type SubscriptionTerms,
} from '@monitor-fiscal/domain';
import { type SubscriptionPhase, subscriptionPhaseOn } from '@monitor-fiscal/domain/accounts';
import type { Db } from '../../database/transaction';
import { queueMail } from '../../delivery/mail/outbox';
import { letter } from '../accounts/letters';

const HOW_TO_RENEW =
  'Para continuar, abra o aplicativo e toque em "Pedir renovação", em Configurações. Nossa equipe responde por e-mail.';
const NOTHING_IS_LOST =
  'Anotações, alertas e itens acompanhados continuam guardados, e voltam assim que o acesso for liberado.';

export function reminderLetter(
  phase: Exclude<SubscriptionPhase, 'current'>,
  { name, subscriptionEnds }: SubscriptionTerms & { name: string },
) {
  const ends = formatBrazilianDay(subscriptionEnds);
  const lastDay = formatBrazilianDay(lastDayOfGrace(subscriptionEnds));
  const ending = `A assinatura da sua organização (${name}) vale até ${ends}. Sem renovação, a equipe mantém o acesso só até ${lastDay}.`;
  const texts: Record<typeof phase, [string, ...string[]]> = {
    endsInAMonth: [`A assinatura do Monitor Fiscal vence em ${ends}`, ending],
    endsInAWeek: [`Últimos dias: a assinatura do Monitor Fiscal vence em ${ends}`, ending],
    grace: [
      `A assinatura do Monitor Fiscal venceu: acesso até ${lastDay}`,
      `A assinatura da sua organização (${name}) venceu em ${ends}. A equipe mantém o acesso até ${lastDay}; depois disso, os dados e os alertas param.`,
    ],
    lapsed: [
      'O acesso ao Monitor Fiscal foi interrompido',
      `A assinatura da sua organização (${name}) venceu em ${ends}, e o prazo de carência terminou em ${lastDay}.`,
      NOTHING_IS_LOST,
    ],
    suspended: [
      'A assinatura do Monitor Fiscal foi suspensa',
      `A assinatura da sua organização (${name}) foi suspensa, e a equipe está sem acesso aos dados.`,
      NOTHING_IS_LOST,
    ],
  };
  const [subject, ...paragraphs] = texts[phase];
  return letter(subject, ...paragraphs, HOW_TO_RENEW);
}

/**
 * Mails each admin once for each phase of each end date, however often it runs. After an outage
 * only the current phase is mailed. A suspension is mailed when it is made.
 */
export async function queueSubscriptionReminders(db: Db, now: Date): Promise<void> {
  const admins = await db
    .selectFrom('members')
    .innerJoin('organizations as org', 'org.id', 'orgId')
    .innerJoin('municipalities', 'municipalities.id', 'municipalityId')
    .select(['members.id', 'email', 'org.name', 'subscriptionEnds', 'suspended', 'timeZone'])
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .execute();
  for (const { id, email, timeZone, ...organization } of admins) {
    const phase = subscriptionPhaseOn(dayIn(timeZone, now), organization);
    if (phase !== 'current' && phase !== 'suspended') {
      const dedupeKey = `subscription ${id} ${organization.subscriptionEnds} ${phase}`;
      await queueMail(db, { to: email, dedupeKey, ...reminderLetter(phase, organization) }, now);
    }
  }
}
