import { HEALTH_REPORT_DAYS, isReportOverdue, type Work } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { openRoute } from '../../../navigation/open';
import { WorkProgress, WorkStatusChip } from './WorkProgress';

export function WorkRow({ work }: { work: Work }) {
  const { t } = useTranslation('works');
  const { day } = useFormats();
  const today = useToday();
  const deadline = work.plannedEnd ? t('endsOn', { day: day(work.plannedEnd) }) : t('noEnd');
  return (
    <ListRow
      title={work.name}
      caption={`${t(`system.${work.system}`)} · ${deadline}`}
      trailing={<WorkStatusChip work={work} />}
      onPress={() => openRoute('WorkDetail', { id: work.id })}
    >
      <WorkProgress work={work} />
      {isReportOverdue(today, work) && (
        <AppText variant="caption" tone="warning">
          {t('silent', { days: HEALTH_REPORT_DAYS })}
        </AppText>
      )}
    </ListRow>
  );
}
