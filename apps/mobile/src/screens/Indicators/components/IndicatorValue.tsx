import type { Indicator } from '@monitor-fiscal/domain/indicators';
import { AppText, BigFigure, Money } from '../../../components';
import type { TextVariant } from '../../../theme';
import { useIndicatorWords } from '../useIndicatorWords';

interface Props {
  indicator: Indicator;
  variant: TextVariant;
}

export function IndicatorValue({ indicator, variant }: Props) {
  const { value } = useIndicatorWords(indicator);
  if (indicator.unit !== 'brl') {
    return <AppText variant={variant}>{value}</AppText>;
  }
  return variant === 'figure' ? (
    <BigFigure exact cents={indicator.value} />
  ) : (
    <Money cents={indicator.value} variant={variant} />
  );
}
