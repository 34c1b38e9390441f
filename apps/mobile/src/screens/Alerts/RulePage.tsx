import { entityTypeSchema } from '@monitor-fiscal/domain';
import { CONDITIONS_FOR, formatThreshold } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { NothingHere, Page } from '../../components';
import { useAlertRules } from '../../hooks/useAlertRules';
import type { RouteProps } from '../../navigation/routes';
import { nameOfTarget } from '../Watchlist/targets';
import { RuleForm } from './components/RuleForm';

function ExistingRule({ id }: { id: string }) {
  const { t } = useTranslation('alerts');
  const { reading } = useAlertRules({ quiet: true });
  const rule = reading.items.find(each => each.id === id);
  if (!rule) {
    return (
      <Page title={t('editor.edit')} reading={reading}>
        {() => <NothingHere title={t('editor.gone')} />}
      </Page>
    );
  }
  const { entityType, entityId, condition, enabled } = rule;
  const threshold = rule.threshold === null ? '' : formatThreshold(rule.threshold);
  return (
    <RuleForm
      existing={rule}
      initial={{ entityType, entityId, condition, threshold, enabled }}
      item={entityId ? { entityType, entityId, name: nameOfTarget(rule) } : undefined}
    />
  );
}

export function RulePage({ params = {} }: RouteProps<'AlertRuleEditor'>) {
  const { id, entityId = null, name = '' } = params;
  const entityType = entityTypeSchema.catch('transfer').parse(params.entityType);
  const [condition] = CONDITIONS_FOR[entityType];
  return id ? (
    <ExistingRule id={id} />
  ) : (
    <RuleForm
      initial={{ entityType, entityId, condition, threshold: '', enabled: true }}
      item={entityId ? { entityType, entityId, name } : undefined}
    />
  );
}
