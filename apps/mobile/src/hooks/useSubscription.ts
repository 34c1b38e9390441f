import { lastDayOfGrace } from '@monitor-fiscal/domain';
import { graceDaysLeft, subscriptionPhaseOn } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { openRoute } from '../navigation/open';
import { useFormats } from './useFormats';
import { useMe } from './useMe';
import { useToday } from './useToday';

/** The subscription as of today, with its dates written out. */
export function useSubscription() {
  const { t } = useTranslation('accounts');
  const { member, organization, municipality } = useMe();
  const { day } = useFormats();
  const today = useToday();
  const phase = subscriptionPhaseOn(today, organization);
  const ends = day(organization.subscriptionEnds);

  return {
    phase,
    ends,
    lastDay: day(lastDayOfGrace(organization.subscriptionEnds)),
    daysLeft: graceDaysLeft(today, organization.subscriptionEnds),
    isAdmin: member.role === 'admin',
    requestRenewal: () =>
      openRoute('Support', {
        subject: t('gate.renewalSubject'),
        body: t(phase === 'suspended' ? 'gate.resumeBody' : 'gate.renewalBody', {
          organization: organization.name,
          town: `${municipality.name}/${municipality.state}`,
          ends,
        }),
      }),
  };
}
