import { describeRule } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import type { ShownRule } from '../../../hooks/useAlertRules';
import { currentLanguage } from '../../../locales';
import { openRoute } from '../../../navigation/open';
import { WaitingMark } from '../../Watchlist/components/WaitingMark';
import { nameOfTarget } from '../../Watchlist/targets';

const sentenceOf = (rule: ShownRule): string =>
  describeRule(rule, rule.entityId ? nameOfTarget(rule) : null)[currentLanguage()];

export function RuleSummary({ rule }: { rule: ShownRule }) {
  const { t } = useTranslation('alerts');
  return (
    <ListRow
      dot={rule.enabled ? 'good' : 'muted'}
      title={sentenceOf(rule)}
      caption={t(rule.enabled ? 'rule.on' : 'rule.off')}
      onPress={() => openRoute('AlertRuleEditor', { id: rule.id })}
    >
      {rule.waiting && <WaitingMark />}
    </ListRow>
  );
}
