import type { WorksOverview } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { AppText, BigFigure, InfoCard } from '../../../components';
import { openRoute } from '../../../navigation/open';

export function WorksCard({ overview: { delayed, open, partial } }: { overview: WorksOverview }) {
  const { t } = useTranslation('home');
  return (
    <InfoCard label={t('works.label')} onPress={() => openRoute('Works')}>
      {delayed === null || open === null ? (
        <BigFigure cents={null} caption={t('notRead')} />
      ) : (
        <>
          <AppText variant="heading" tone={delayed > 0 ? 'bad' : 'neutral'}>
            {t('works.delayed', { count: delayed })}
          </AppText>
          <AppText variant="small" tone="muted">
            {t('works.open', { count: open })}
          </AppText>
          {partial && (
            <AppText variant="small" tone="warning">
              {t('partial')}
            </AppText>
          )}
        </>
      )}
    </InfoCard>
  );
}

export function AlertsCard({ unread }: { unread: number }) {
  const { t } = useTranslation('home');
  return (
    <InfoCard label={t('alerts.label')} onPress={() => openRoute('Alerts')}>
      <AppText variant={unread > 0 ? 'heading' : 'body'} tone={unread > 0 ? 'primary' : 'muted'}>
        {t('alerts.unread', { count: unread })}
      </AppText>
    </InfoCard>
  );
}
