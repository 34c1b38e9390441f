import { daysBetween } from '@monitor-fiscal/domain';
import type { Work, WorkDetail, WorkStatusEvent } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { AppText, FactRow, InfoCard, ListRow, MenuSection, Money } from '../../../components';
import { TrendChart } from '../../../components/charts';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { capitalised } from '../../../utils/formats';
import { STATUS_TONES, useProgressText, useStatusName } from '../progress';
import { schedulePoints } from '../schedule';

export function ScheduleCard({ work }: { work: WorkDetail }) {
  const { t } = useTranslation('works');
  const formats = useFormats();
  const today = useToday();
  const points = schedulePoints(work, today);
  const hasPlan = points.some(point => point.planned !== null);
  return (
    <InfoCard label={t('schedule')}>
      {hasPlan && (
        <TrendChart
          title={t('schedule')}
          unit="pct"
          columns={points.map(({ day }) => ({
            label: `${formats.shortMonth(day)}/${day.slice(2, 4)}`,
            name: formats.day(day),
          }))}
          positions={points.map(({ day }) => daysBetween(today, day))}
          lines={[
            {
              label: t('planned'),
              tone: 'muted',
              dashed: true,
              values: points.map(point => point.planned),
            },
            { label: t('done'), tone: 'primary', values: points.map(point => point.actual) },
          ]}
        />
      )}
      <AppText variant="small" tone="muted">
        {t(hasPlan ? 'estimate' : 'noSchedule')}
      </AppText>
    </InfoCard>
  );
}

export function TermsCard({ work }: { work: Work }) {
  const { t } = useTranslation('works');
  const { day } = useFormats();
  const { system, plannedStart, plannedEnd, originalEnd, sourceUpdatedOn } = work;
  return (
    <InfoCard label={t('about')}>
      <FactRow label={t(`value.${system}`)} value={<Money cents={work.valueCents} />} />
      <FactRow label={t('start')} value={plannedStart && day(plannedStart)} />
      <FactRow
        label={t('end')}
        explanation={system === 'bank_works' ? t('contractEndHint') : undefined}
        value={plannedEnd && day(plannedEnd)}
      />
      {originalEnd !== null && originalEnd !== plannedEnd && (
        <FactRow label={t('originalEnd')} value={day(originalEnd)} />
      )}
      <FactRow label={t('sourceStatus')} value={work.sourceStatus} />
      <FactRow label={t('updated')} value={sourceUpdatedOn && day(sourceUpdatedOn)} />
      <FactRow label={t(`reference.${system}`)} value={work.sourceRef} />
    </InfoCard>
  );
}

export function StatusHistoryCard({ history }: { history: WorkStatusEvent[] }) {
  const { t } = useTranslation('works');
  const { day } = useFormats();
  const progressText = useProgressText();
  const statusName = useStatusName();
  return (
    <MenuSection label={t('history')} footnote={t('historyHint')}>
      {[...history].reverse().map(({ id, date, pct, status }) => (
        <ListRow
          key={id}
          dot={STATUS_TONES[status]}
          title={capitalised(statusName(status))}
          caption={day(date)}
          trailing={progressText(pct)}
        />
      ))}
    </MenuSection>
  );
}
