import { lastDayOfGrace } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection, Page } from '../../components';
import { useFormats } from '../../hooks/useFormats';
import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { openRoute } from '../../navigation/open';

export function MorePage() {
  const { t } = useTranslation(['home', 'common']);
  const { longDay } = useFormats();
  const ends = useMe().organization.subscriptionEnds;
  const access =
    useToday() > ends
      ? t('more.accessUntil', { day: longDay(lastDayOfGrace(ends)) })
      : t('more.activeUntil', { day: longDay(ends) });

  return (
    <Page title={t('common:tabs.More')}>
      <MenuSection label={t('more.finances')}>
        <MenuRow
          icon="chart-bar"
          title={t('more.fiscal')}
          caption={t('more.fiscalCaption')}
          onPress={() => openRoute('Fiscal')}
        />
        <MenuRow
          icon="gauge"
          title={t('more.indicators')}
          caption={t('more.indicatorsCaption')}
          onPress={() => openRoute('Indicators')}
        />
      </MenuSection>
      <MenuSection label={t('more.following')}>
        <MenuRow
          icon="star-outline"
          title={t('more.watchlist')}
          caption={t('more.watchlistCaption')}
          onPress={() => openRoute('Watchlist')}
        />
        <MenuRow
          icon="bell-outline"
          title={t('alerts.label')}
          caption={t('more.alertsCaption')}
          onPress={() => openRoute('Alerts')}
        />
      </MenuSection>
      <MenuSection label={t('more.account')}>
        <MenuRow
          icon="cog-outline"
          title={t('more.settings')}
          caption={access}
          onPress={() => openRoute('Settings')}
        />
      </MenuSection>
    </Page>
  );
}
