import type { Day } from '@monitor-fiscal/domain';
import { reversedBounds } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField } from '../../../components/forms/DayField';
import { styles } from '../Transfers.styles';

export interface TypedDays {
  from?: Day;
  to?: Day;
}

interface Props {
  days: TypedDays;
  onChange: (days: TypedDays) => void;
}

export function DayRangeFields({ days, onChange }: Props) {
  const { t } = useTranslation('transfers');
  const isReversed = reversedBounds(days).length > 0;
  return (
    <View style={styles.pair}>
      {(['from', 'to'] as const).map(end => (
        <View key={end} style={styles.day}>
          <DayField
            label={t(`filter.${end}`)}
            value={days[end] ?? null}
            error={isReversed && end === 'to' ? t('filter.daysReversed') : undefined}
            onChange={day => onChange({ ...days, [end]: day ?? undefined })}
          />
        </View>
      ))}
    </View>
  );
}
