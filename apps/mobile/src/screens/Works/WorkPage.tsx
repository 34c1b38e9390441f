import {
  HEALTH_REPORT_DAYS,
  isReportOverdue,
  SOURCE_OF_SYSTEM,
  type WorkDetail,
} from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { AppText, InfoCard, Notice, Page, SourceCredit } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useWork } from '../../hooks/useWorks';
import type { RouteProps } from '../../navigation/routes';
import { TrackingPanel } from '../Watchlist/components/TrackingPanel';
import { ScheduleCard, StatusHistoryCard, TermsCard } from './components/WorkCards';
import { WorkProgress, WorkStatusChip } from './components/WorkProgress';

function WorkBody({ work }: { work: WorkDetail }) {
  const { t } = useTranslation('works');
  const today = useToday();
  return (
    <>
      {work.withdrawn && <Notice tone="warning">{t('withdrawn')}</Notice>}
      <InfoCard label={t(`system.${work.system}`)} aside={<WorkStatusChip work={work} />}>
        <AppText variant="strong">{work.name}</AppText>
        <WorkProgress work={work} />
      </InfoCard>
      {isReportOverdue(today, work) && (
        <Notice tone="warning" title={t('silent', { days: HEALTH_REPORT_DAYS })}>
          {t('silentHint')}
        </Notice>
      )}
      <ScheduleCard work={work} />
      <TermsCard work={work} />
      <StatusHistoryCard history={work.history} />
      <TrackingPanel entityType="work" entityId={work.id} name={work.name} />
      <SourceCredit sources={[SOURCE_OF_SYSTEM[work.system]]} />
    </>
  );
}

export function WorkPage({ params }: RouteProps<'WorkDetail'>) {
  const { t } = useTranslation('works');
  const reading = useWork(params.id);
  return (
    <Page
      title={t('detailTitle')}
      reading={reading}
      sources={reading.data && [SOURCE_OF_SYSTEM[reading.data.system]]}
    >
      {work => <WorkBody work={work} />}
    </Page>
  );
}
