import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton, ListPage, NothingHere } from '../../../components';
import { useAlertRules } from '../../../hooks/useAlertRules';
import { openRoute } from '../../../navigation/open';
import { RefusedWrites } from '../../Watchlist/components/RefusedWrites';
import { RuleSummary } from './RuleSummary';

export function RuleList({ controls }: { controls: ReactNode }) {
  const { t } = useTranslation('alerts');
  const { reading } = useAlertRules();
  return (
    <ListPage
      title={t('title')}
      reading={reading}
      controls={
        <>
          {controls}
          <RefusedWrites only={({ kind }) => kind.endsWith('Rule')} />
        </>
      }
      items={reading.items}
      keyOf={rule => rule.id}
      renderItem={rule => <RuleSummary rule={rule} />}
      empty={
        <NothingHere icon="bell-plus-outline" title={t('rule.none')} message={t('rule.noneHint')} />
      }
      floating={<AddButton label={t('add')} onPress={() => openRoute('AlertRuleEditor')} />}
    />
  );
}
