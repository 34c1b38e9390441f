import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip } from '../../../components';
import { styles } from '../Watchlist.styles';

export function WaitingMark() {
  const { t } = useTranslation('watchlist');
  return (
    <View style={styles.marks}>
      <StatusChip tone="warning" icon="clock-outline" label={t('waiting')} />
    </View>
  );
}
