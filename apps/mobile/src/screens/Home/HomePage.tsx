import { Page } from '../../components';
import { useUnreadAlertCount } from '../../hooks/useAlertInbox';
import { useHome } from '../../hooks/useHome';
import { useMe } from '../../hooks/useMe';
import { AmendmentsCard } from './components/AmendmentsCard';
import { AttentionCard } from './components/AttentionCard';
import { BudgetCard } from './components/BudgetCard';
import { AlertsCard, WorksCard } from './components/CountCards';
import { RecentTransfersCard } from './components/RecentTransfersCard';
import { SourcesCard } from './components/SourcesCard';

export function HomePage() {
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
          <AmendmentsCard overview={home.amendments} />
          <WorksCard overview={home.works} />
          <AlertsCard unread={unread ?? home.unreadAlerts} />
          <SourcesCard sources={home.sources} />
        </>
      )}
    </Page>
  );
}
