import { MODULE_SOURCES } from '@monitor-fiscal/domain';
import { INDICATOR_GROUPS, type IndicatorGroup } from '@monitor-fiscal/domain/indicators';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  MenuSection,
  NothingHere,
  Page,
  SegmentedSwitch,
  SourceCredit,
} from '../../components';
import { useIndicators } from '../../hooks/useIndicators';
import { IndicatorRow } from './components/IndicatorRow';

export function IndicatorsPage() {
  const { t } = useTranslation('indicators');
  const [group, setGroup] = useState<IndicatorGroup>('education');
  return (
    <Page
      title={t('title')}
      reading={useIndicators()}
      sources={MODULE_SOURCES.indicators}
      controls={
        <SegmentedSwitch
          label={t('groups')}
          options={INDICATOR_GROUPS.map(value => ({ value, label: t(`group.${value}`) }))}
          value={group}
          onChange={setGroup}
        />
      }
    >
      {({ items }) => {
        const shown = items.filter(each => each.group === group);
        return shown.length === 0 ? (
          <NothingHere icon="gauge" title={t('empty')} message={t('emptyWhy')} />
        ) : (
          <>
            <AppText variant="caption" tone="muted" centered>
              {t('hint')}
            </AppText>
            <MenuSection>
              {shown.map(indicator => (
                <IndicatorRow key={indicator.id} indicator={indicator} />
              ))}
            </MenuSection>
            <SourceCredit sources={[...new Set(shown.map(each => each.sourceId))]} />
          </>
        );
      }}
    </Page>
  );
}
