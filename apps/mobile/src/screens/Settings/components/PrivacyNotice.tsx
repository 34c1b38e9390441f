import { RETENTION_DAYS } from '@monitor-fiscal/domain/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { styles } from '../Settings.styles';

const TOPICS = ['held', 'why', 'who', 'where', 'howLong', 'rights'] as const;
const PERIODS = {
  removedDays: RETENTION_DAYS.removedMember,
  placeDays: RETENTION_DAYS.signInPlace,
  auditYears: RETENTION_DAYS.auditEntry / 365,
};

export function PrivacyNotice() {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.fields}>
      {TOPICS.map(topic => (
        <View key={topic} style={styles.lines}>
          <AppText variant="strong" role="heading">
            {t(`privacy.${topic}.title`)}
          </AppText>
          <AppText tone="muted">{t(`privacy.${topic}.text`, PERIODS)}</AppText>
        </View>
      ))}
    </View>
  );
}
