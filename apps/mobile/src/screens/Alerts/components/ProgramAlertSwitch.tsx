import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components';
import { type ShownRule, useAlertRules } from '../../../hooks/useAlertRules';

interface Props {
  /** Any transfer of the program. */
  transferId: string;
  programId: string;
  name: string;
}

const programOf = ({ target, localProgramId }: ShownRule) =>
  target?.entityType === 'transfer' ? target.programId : localProgramId;

/** "Tell me when this program pays", in one tap. */
export function ProgramAlertSwitch({ transferId, programId, name }: Props) {
  const { t } = useTranslation(['alerts', 'watchlist']);
  const { reading, add, change, remove } = useAlertRules({ quiet: true });
  const rules = reading.items.filter(
    rule =>
      rule.condition === 'new_transfer' &&
      rule.scope === 'item' &&
      (rule.entityId === transferId || programOf(rule) === programId),
  );
  const enabled = rules.filter(rule => rule.enabled);

  function switchOn() {
    const [paused] = rules;
    const target = { scope: 'item', entityType: 'transfer', entityId: transferId } as const;
    return paused
      ? change(paused, { enabled: true }, name)
      : add(
          { ...target, condition: 'new_transfer', threshold: null, enabled: true },
          name,
          programId,
        );
  }

  return (
    <SwitchRow
      icon="bell-ring-outline"
      title={t('whenProgramPays')}
      caption={rules.some(rule => rule.waiting) ? t('watchlist:waiting') : undefined}
      value={enabled.length > 0}
      onChange={on => (on ? switchOn() : Promise.all(enabled.map(rule => remove(rule, name))))}
    />
  );
}
