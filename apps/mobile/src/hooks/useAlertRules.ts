import {
  type AlertRule,
  MAX_ENABLED_RULES,
  type RuleFields,
} from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Shown } from '../queue/overlays';
import { alertRules } from '../repositories/tracking';
import { showToast } from '../stores/toast';
import { queueOrTell } from '../stores/writeQueue';
import { useOwnList } from './useOwnList';
import type { ReadingOptions } from './useReading';

export type ShownRule = Shown<AlertRule>;

/** Each action resolves to whether it was queued, and tells the user if it was not. */
export function useAlertRules(options?: ReadingOptions) {
  const { t } = useTranslation('alerts');
  const reading = useOwnList(alertRules, options);

  function hasRoom(switchesOn: boolean | undefined) {
    const full = reading.items.filter(rule => rule.enabled).length >= MAX_ENABLED_RULES;
    if (switchesOn && full) {
      showToast(t('full', { limit: MAX_ENABLED_RULES }));
    }
    return !(switchesOn && full);
  }

  return {
    reading,
    add: async (rule: RuleFields, name: string, programId?: string) =>
      hasRoom(rule.enabled) && queueOrTell({ kind: 'addRule', id: uuid(), rule, name, programId }),
    change: async ({ id, enabled }: ShownRule, changes: Partial<RuleFields>, name: string) =>
      hasRoom(changes.enabled && !enabled) && queueOrTell({ kind: 'editRule', id, changes, name }),
    remove: ({ id }: ShownRule, name: string) => queueOrTell({ kind: 'deleteRule', id, name }),
  };
}
