import type { Indicator } from '@monitor-fiscal/domain/indicators';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';
import { useIndicatorWords } from '../useIndicatorWords';
import { IndicatorValue } from './IndicatorValue';
import { VerdictChip } from './VerdictChip';

const onLines = (...lines: (string | undefined)[]) => lines.filter(Boolean).join('\n');

export function IndicatorRow({ indicator }: { indicator: Indicator }) {
  const { name, period, limit } = useIndicatorWords(indicator);
  return (
    <ListRow
      title={name}
      caption={onLines(period, limit)}
      trailing={<IndicatorValue indicator={indicator} variant="smallStrong" />}
      onPress={() => openRoute('IndicatorTrend', { id: indicator.id })}
    >
      <VerdictChip indicator={indicator} />
    </ListRow>
  );
}

/** One year of an indicator that the screen has already named. */
export function YearRow({ indicator }: { indicator: Indicator }) {
  const { period, limit } = useIndicatorWords(indicator);
  const { t } = useTranslation('sources');
  const { sourceName } = useFormats();
  return (
    <ListRow
      title={period}
      caption={onLines(limit, t('credit', { count: 1, sources: sourceName(indicator.sourceId) }))}
      trailing={<IndicatorValue indicator={indicator} variant="smallStrong" />}
    >
      {indicator.verdict !== 'within' && <VerdictChip indicator={indicator} />}
    </ListRow>
  );
}
