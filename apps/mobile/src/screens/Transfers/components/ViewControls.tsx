import { formatBrl } from '@monitor-fiscal/domain';
import {
  FUND_NAMES,
  FUNDS,
  openingPeriod,
  programName,
  SCOPE_NAMES,
  stepPeriod,
} from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, PeriodStepper, RemovableChip, SegmentedSwitch } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { TransferView } from '../../../stores/transferView';
import { styles } from '../Transfers.styles';
import { usePeriodLabel } from '../usePeriodLabel';
import type { ViewProps } from './viewProps';

/** The fund tabs, the period, and a removable chip for everything else that narrows the list. */
export function ViewControls({ view, searching, onChange }: ViewProps & { searching: boolean }) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const today = useToday();
  const labelOf = usePeriodLabel();
  const { scope, period, programs, minCents, maxCents } = view;

  const chips: { label: string; without: Partial<TransferView> }[] = programs.map(program => ({
    label: programName(program, language),
    without: { programs: programs.filter(other => other !== program) },
  }));
  if (scope !== 'federal') {
    chips.unshift({
      label: SCOPE_NAMES[scope][language],
      without: { scope: 'federal', programs: [] },
    });
  }
  if (searching ? period.kind !== 'all' : period.kind === 'custom') {
    const widest = searching ? ({ kind: 'all' } as const) : openingPeriod(today);
    chips.push({ label: labelOf(period), without: { period: widest } });
  }
  if (minCents !== undefined) {
    const label = t('filter.atLeast', { amount: formatBrl(minCents) });
    chips.push({ label, without: { minCents: undefined } });
  }
  if (maxCents !== undefined) {
    const label = t('filter.atMost', { amount: formatBrl(maxCents) });
    chips.push({ label, without: { maxCents: undefined } });
  }

  function stepper(step: -1 | 1) {
    const next = stepPeriod(period, step, today);
    return next ? () => onChange({ period: next, zoomedFrom: undefined }) : undefined;
  }

  return (
    <>
      {!searching && (
        <SegmentedSwitch
          label={t('funds')}
          options={[
            ...FUNDS.map(fund => ({ value: fund, label: FUND_NAMES[fund][language] })),
            { value: undefined, label: t('bothFunds') },
          ]}
          value={view.fund}
          onChange={fund => onChange({ fund, scope: 'federal', programs: [] })}
        />
      )}
      {!searching && period.kind !== 'custom' && (
        <PeriodStepper label={labelOf(period)} onPrevious={stepper(-1)} onNext={stepper(1)} />
      )}
      {chips.length > 0 && (
        <View style={styles.wraps}>
          {chips.map(({ label, without }, index) => (
            <RemovableChip key={index} label={label} onRemove={() => onChange(without)} />
          ))}
        </View>
      )}
      {scope !== 'federal' && <Notice>{t(`apart.${scope}`)}</Notice>}
    </>
  );
}
