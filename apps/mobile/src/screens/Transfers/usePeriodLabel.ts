import { monthNumberOf, yearOf } from '@monitor-fiscal/domain';
import { type Period, rangeText } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { capitalised } from '../../utils/formats';

const FOUR_MONTH_PERIODS = ['first', 'second', 'third'] as const;

export function usePeriodLabel() {
  const { t } = useTranslation('transfers');
  const { month, language } = useFormats();
  return (period: Period): string => {
    switch (period.kind) {
      case 'custom':
        return rangeText(period, language);
      case 'year':
        return String(yearOf(period.start));
      case 'month':
        return capitalised(month(period.start));
      case 'fourMonths': {
        const which = FOUR_MONTH_PERIODS[(monthNumberOf(period.start) - 1) / 4] ?? 'first';
        return t(`period.${which}`, { year: yearOf(period.start) });
      }
      default:
        return t(`period.${period.kind}`);
    }
  };
}
