import {
  type Cents,
  type Day,
  formatReais,
  makeMonth,
  monthOf,
  parseTypedAmount,
  shiftMonth,
  yearOf,
} from '@monitor-fiscal/domain';
import {
  calendarPeriod,
  earliest,
  firstDayOfHistory,
  latest,
  type Period,
  rangeOf,
  reversedBounds,
} from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, AppText, FilterChips } from '../../../components';
import { BottomPanel } from '../../../components/BottomPanel';
import { TextField } from '../../../components/forms/TextField';
import { useToday } from '../../../hooks/useToday';
import { type TransferView, UNNARROWED } from '../../../stores/transferView';
import { styles } from '../Transfers.styles';
import { usePeriodLabel } from '../usePeriodLabel';
import { DayRangeFields, type TypedDays } from './DayRangeFields';
import { ProgramPicker } from './ProgramPicker';

interface Props {
  view: TransferView;
  onApply: (changes: Partial<TransferView>) => void;
  onClose: () => void;
}

/** The year and its four-month periods are those of the period on screen. */
function presetsBeside(period: Period, today: Day): Period[] {
  const year = yearOf(period.kind === 'all' ? today : rangeOf(period, today).from);
  const starts = [1, 5, 9].map(month => makeMonth(year, month));
  return [
    { kind: 'last30Days' },
    calendarPeriod('month', today),
    calendarPeriod('month', shiftMonth(monthOf(today), -1)),
    { kind: 'last12Months' },
    calendarPeriod('year', makeMonth(year, 1)),
    ...starts.filter(start => start <= today).map(start => calendarPeriod('fourMonths', start)),
    { kind: 'all' },
  ];
}

const asTyped = (cents?: Cents) => (cents === undefined ? '' : formatReais(cents));
const BOUNDS = ['minCents', 'maxCents'] as const;

export function FilterSheet({ view, onApply, onClose }: Props) {
  const { t } = useTranslation('transfers');
  const today = useToday();
  const labelOf = usePeriodLabel();
  const presets = presetsBeside(view.period, today);

  const [preset, setPreset] = useState<Period | null>(
    view.period.kind === 'custom' ? null : view.period,
  );
  const [days, setDays] = useState<TypedDays>(rangeOf(view.period, today));
  const [programs, setPrograms] = useState(view.programs);
  const [typed, setTyped] = useState({
    minCents: asTyped(view.minCents),
    maxCents: asTyped(view.maxCents),
  });
  const [attempts, setAttempts] = useState(0);
  const submitted = attempts > 0;

  const centsOf = (text: string) => parseTypedAmount(text) ?? undefined;
  const amounts = { minCents: centsOf(typed.minCents), maxCents: centsOf(typed.maxCents) };
  const reversed = reversedBounds({ ...days, ...amounts });
  function problemWith(bound: (typeof BOUNDS)[number]) {
    if (typed[bound].trim() && amounts[bound] === undefined) {
      return t('filter.notAnAmount');
    }
    return reversed.some(field => field === bound) ? t('filter.amountsReversed') : undefined;
  }
  const hasProblem = reversed.length > 0 || BOUNDS.some(problemWith);

  function finish(changes: Partial<TransferView>) {
    onApply(changes);
    onClose();
  }

  function apply() {
    setAttempts(attempts + 1);
    if (!hasProblem) {
      const to = days.to ?? latest(today, days.from ?? today);
      const from = days.from ?? earliest(firstDayOfHistory(today), to);
      const period = preset ?? { kind: 'custom', from, to };
      finish({ period, zoomedFrom: undefined, programs, ...amounts });
    }
  }

  return (
    <BottomPanel
      title={t('filter.title')}
      onClose={onClose}
      attempts={attempts}
      footer={
        <View style={styles.tight}>
          {submitted && hasProblem && (
            <AppText variant="small" tone="bad" role="alert">
              {t('filter.problem')}
            </AppText>
          )}
          <View style={styles.line}>
            <ActionButton
              kind="text"
              label={t('filter.reset')}
              onPress={() => finish(UNNARROWED)}
            />
            <ActionButton label={t('filter.apply')} style={styles.fills} onPress={apply} />
          </View>
        </View>
      }
    >
      <AppText variant="label">{t('filter.period')}</AppText>
      <FilterChips
        label={t('filter.period')}
        options={presets.map(period => ({ value: period, label: labelOf(period) }))}
        value={presets.find(period => preset && labelOf(period) === labelOf(preset))}
        onChange={period => {
          setPreset(period ?? null);
          setDays(period ? rangeOf(period, today) : {});
        }}
      />
      <DayRangeFields
        days={days}
        onChange={chosen => {
          setPreset(null);
          setDays(chosen);
        }}
      />
      <View style={styles.pair}>
        {BOUNDS.map(bound => (
          <View key={bound} style={styles.half}>
            <TextField
              label={t(`filter.${bound}`)}
              inputMode="decimal"
              placeholder="R$"
              value={typed[bound]}
              error={submitted ? problemWith(bound) : undefined}
              onChangeText={text => setTyped({ ...typed, [bound]: text })}
            />
          </View>
        ))}
      </View>
      <AppText variant="label">{t('filter.programs')}</AppText>
      <ProgramPicker among={view} chosen={programs} onChange={setPrograms} />
    </BottomPanel>
  );
}
