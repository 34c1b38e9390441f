import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure, failureCodeOf } from '../api/failure';
import { AppText } from './AppText';
import { ActionButton } from './Buttons';
import { Icon, type IconName } from './Icon';
import { InfoCard } from './InfoCard';
import { styles } from './States.styles';

interface NothingProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function NothingHere({ title, message, icon = 'inbox-outline', action }: NothingProps) {
  return (
    <View style={styles.message}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} tone="primary" />
      </View>
      <AppText variant="strong" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="small" tone="muted" centered>
          {message}
        </AppText>
      )}
      {action && <ActionButton kind="outlined" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <NothingHere
      icon={failureCodeOf(error) === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('loadFailed')}
      message={describeFailure(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {Array.from({ length: cards }, (_, index) => (
        <InfoCard key={index}>
          <View style={[styles.bone, styles.labelBone]} />
          <View style={[styles.bone, styles.figureBone]} />
          <View style={styles.bone} />
        </InfoCard>
      ))}
    </View>
  );
}
