import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { useUnreadAlertCount } from '../../hooks/useAlertInbox';
import { useHome } from '../../hooks/useHome';
import { useMe } from '../../hooks/useMe';
import { openRoute } from '../../navigation/open';
import { AmendmentTotalsCard } from '../Amendments/components/AmendmentTotalsCard';
import { AttentionCard } from './components/AttentionCard';
import { BudgetCard } from './components/BudgetCard';
import { AlertsCard, WorksCard } from './components/CountCards';
import { RecentTransfersCard } from './components/RecentTransfersCard';
import { SourcesCard } from './components/SourcesCard';

export function HomePage() {
  const { t } = useTranslation('home');
  const { municipality } = useMe();
  // The bell's count, when it has one, already knows what was read since Home loaded.
  const unread = useUnreadAlertCount();
  return (
    <Page title={municipality.name} reading={useHome()}>
      {home => (
        <>
          <RecentTransfersCard overview={home.transfers} />
          <AttentionCard home={home} />
          <BudgetCard overview={home.fiscal} />
          <AmendmentTotalsCard
            label={t('amendments')}
            totals={home.amendments}
            onPress={() => openRoute('Amendments')}
          />
          <WorksCard overview={home.works} />
          <AlertsCard unread={unread ?? home.unreadAlerts} />
          <SourcesCard sources={home.sources} />
        </>
      )}
    </Page>
  );
}
