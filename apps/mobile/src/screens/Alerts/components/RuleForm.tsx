import { ENTITY_TYPES, type EntityType } from '@monitor-fiscal/domain';
import { CONDITIONS_FOR, describeRule } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { ActionButton, FilterChips, MenuSection, Notice, SwitchRow } from '../../../components';
import { FieldFrame, FormField, FormPage, useCheckedForm } from '../../../components/forms';
import { type ShownRule, useAlertRules } from '../../../hooks/useAlertRules';
import { type NamedTarget, useWatchlist } from '../../../hooks/useWatchlist';
import { currentLanguage } from '../../../locales';
import { goBack } from '../../../navigation/open';
import { askToConfirm } from '../../../stores/confirmation';
import { showToast } from '../../../stores/toast';
import { nameOfTarget } from '../../Watchlist/targets';
import { ruleFormSchema, type TypedRule } from '../ruleForm';

interface Props {
  initial: TypedRule;
  /** The item that the editor was opened on. It fixes the module. */
  item?: NamedTarget;
  existing?: ShownRule;
}

/** The watched items that a rule can be set on, one for each name. */
function useWatchedChoices(entityType: EntityType): NamedTarget[] {
  const watched = useWatchlist({ quiet: true })
    .reading.items.filter(each => each.entityType === entityType)
    .filter(({ target }) => target?.entityType !== 'indicator' || target.unit === 'pct')
    .map(each => ({ ...each, name: nameOfTarget(each) }));
  return [...new Map(watched.map(each => [each.name, each])).values()];
}

export function RuleForm({ initial, item, existing }: Props) {
  const { t } = useTranslation(['alerts', 'watchlist']);
  const { add, change, remove } = useAlertRules({ quiet: true });
  const form = useCheckedForm(ruleFormSchema, initial, ({ path }) =>
    path[0] === 'threshold' ? t('editor.thresholdRange') : undefined,
  );
  const typed = form.watch();
  const { entityType, entityId, condition } = typed;
  const set = (changes: Partial<TypedRule>) =>
    form.reset({ ...typed, ...changes }, { keepDefaultValues: true });

  const watched = useWatchedChoices(entityType);
  const choices = item ? [item] : watched;
  const itemName = choices.find(each => each.entityId === entityId)?.name ?? null;
  const name = itemName ?? t(`module.${entityType}`);
  const threshold = ruleFormSchema.safeParse(typed).data?.threshold ?? null;

  async function confirmRemoval(rule: ShownRule) {
    const question = { title: t('editor.deleteTitle'), message: t('editor.deleteMessage') };
    if (
      await askToConfirm({ ...question, confirmLabel: t('watchlist:delete'), destructive: true })
    ) {
      form.reset();
      if (await remove(rule, name)) {
        goBack();
      }
    }
  }

  return (
    <FormPage
      title={t(existing ? 'editor.edit' : 'editor.new')}
      form={form}
      onSave={async rule => {
        const queued = await (existing ? change(existing, rule, name) : add(rule, name));
        if (queued) {
          showToast(t('editor.saved'));
        }
        return queued;
      }}
    >
      {!item && (
        <FieldFrame label={t('editor.module')}>
          <FilterChips
            label={t('editor.module')}
            options={ENTITY_TYPES.map(value => ({ value, label: t(`module.${value}`) }))}
            value={entityType}
            onChange={type =>
              set({ entityType: type, entityId: null, condition: CONDITIONS_FOR[type][0] })
            }
          />
        </FieldFrame>
      )}
      <FieldFrame label={t('editor.target')} hint={item ? undefined : t('editor.targetHint')}>
        <FilterChips
          label={t('editor.target')}
          options={[
            { value: null, label: t(`all.${entityType}`) },
            ...choices.map(each => ({ value: each.entityId, label: each.name })),
          ]}
          value={entityId}
          onChange={value => set({ entityId: value })}
        />
      </FieldFrame>
      <FieldFrame label={t('editor.condition')}>
        <FilterChips
          label={t('editor.condition')}
          options={CONDITIONS_FOR[entityType].map(value => ({
            value,
            label: t(`condition.${value}`),
          }))}
          value={condition}
          onChange={value => set({ condition: value })}
        />
      </FieldFrame>
      {condition === 'pct_below' && (
        <FormField
          form={form}
          name="threshold"
          label={t('editor.threshold')}
          hint={t('editor.thresholdHint')}
          inputMode="decimal"
        />
      )}
      <Notice tone="primary" icon="bell-ring-outline">
        {describeRule({ entityType, condition, threshold }, itemName)[currentLanguage()]}
      </Notice>
      <MenuSection>
        <SwitchRow
          title={t('editor.enabled')}
          value={typed.enabled}
          onChange={enabled => set({ enabled })}
        />
      </MenuSection>
      {existing && (
        <ActionButton
          kind="text"
          destructive
          icon="trash-can-outline"
          label={t('editor.delete')}
          onPress={() => void confirmRemoval(existing)}
        />
      )}
    </FormPage>
  );
}
