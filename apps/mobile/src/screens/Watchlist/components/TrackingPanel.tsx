import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection, SwitchRow } from '../../../components';
import { useAlertRules } from '../../../hooks/useAlertRules';
import { type NamedTarget, useWatchlist } from '../../../hooks/useWatchlist';
import { openRoute } from '../../../navigation/open';
import { ProgramAlertSwitch } from '../../Alerts/components/ProgramAlertSwitch';
import { RuleSummary } from '../../Alerts/components/RuleSummary';
import { NotesCard } from './NotesCard';
import { RefusedWrites } from './RefusedWrites';

interface Props extends NamedTarget {
  /** For a transfer. */
  programId?: string;
  /** For an indicator: only a percentage can have an alert. */
  isPercentage?: boolean;
}

/** What a member can do with an official record: watch it, be alerted about it, and write notes. */
export function TrackingPanel({ entityType, entityId, name, programId, isPercentage }: Props) {
  const { t } = useTranslation(['watchlist', 'alerts']);
  const { reading, watch, unwatch } = useWatchlist({ quiet: true });
  const target = { entityType, entityId, name };
  const item = reading.items.find(each => each.entityId === entityId);
  const rules = useAlertRules({ quiet: true }).reading.items.filter(
    rule => rule.entityId === entityId && !(programId && rule.condition === 'new_transfer'),
  );

  return (
    <>
      <MenuSection>
        <SwitchRow
          icon={item ? 'star' : 'star-outline'}
          title={t('watch')}
          caption={item?.waiting ? t('waiting') : undefined}
          value={item !== undefined}
          onChange={on => (on ? watch(target) : unwatch(target))}
        />
        {programId !== undefined && (
          <ProgramAlertSwitch transferId={entityId} programId={programId} name={name} />
        )}
        {rules.map(rule => (
          <RuleSummary key={rule.id} rule={rule} />
        ))}
        {(entityType !== 'indicator' || isPercentage) && (
          <MenuRow
            icon="bell-plus-outline"
            title={t('alerts:add')}
            onPress={() => openRoute('AlertRuleEditor', target)}
          />
        )}
      </MenuSection>
      <RefusedWrites only={write => 'entityId' in write && write.entityId === entityId} />
      {entityType !== 'indicator' && (
        <NotesCard entityType={entityType} entityId={entityId} name={name} />
      )}
    </>
  );
}
