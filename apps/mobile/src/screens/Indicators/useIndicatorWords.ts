import { formatBrl, makeMonth } from '@monitor-fiscal/domain';
import { type Indicator, INDICATORS, isPartialYear } from '@monitor-fiscal/domain/indicators';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';

export function useIndicatorWords(indicator: Indicator) {
  const { t } = useTranslation('indicators');
  const { language, percent, monthName } = useFormats();
  const { code, unit, year, throughMonth, legalMin, legalMax } = indicator;
  const limit = legalMin ?? legalMax;
  // Two decimals, or 24.99% would read as the 25% it falls short of.
  const write = (value: number, decimals = 2) =>
    unit === 'brl' ? formatBrl(value) : percent(value, decimals);
  return {
    name: INDICATORS[code].label[language],
    explanation: INDICATORS[code].explanation[language],
    value: write(indicator.value),
    period: isPartialYear(indicator)
      ? t('partial', { year, month: monthName(makeMonth(year, throughMonth)) })
      : String(year),
    limit:
      limit === null
        ? undefined
        : t('limit', {
            name: t(legalMin === null ? 'legalMax' : 'legalMin'),
            value: write(limit, Number.isInteger(limit) ? 0 : 2),
          }),
  };
}
