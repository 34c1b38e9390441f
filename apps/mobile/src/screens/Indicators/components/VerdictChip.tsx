import { type Indicator, isPartialYear } from '@monitor-fiscal/domain/indicators';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components';

const LOOKS = {
  within: { tone: 'good', icon: 'check' },
  near: { tone: 'warning', icon: 'alert-outline' },
  outside_so_far: { tone: 'warning', icon: 'clock-outline' },
  outside: { tone: 'bad', icon: 'alert-circle-outline' },
  doubtful: { tone: 'muted', icon: 'help-circle-outline' },
} as const;

export function VerdictChip({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation('indicators');
  const { verdict, legalMin } = indicator;
  if (verdict === 'not_judged') {
    return null;
  }
  const side = legalMin === null ? 'max' : 'min';
  const wording = verdict === 'within' && isPartialYear(indicator) ? 'within_so_far' : verdict;
  const label =
    wording === 'near' || wording === 'doubtful'
      ? t(`verdict.${wording}`)
      : t(`verdict.${side}.${wording}`);
  return <StatusChip label={label} {...LOOKS[verdict]} />;
}
