import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadAlertCount } from '../hooks/useAlertInbox';
import { usePlace } from '../navigation/context';
import { goBack, openRoute } from '../navigation/open';
import { AppText } from './AppText';
import { IconAction, type IconActionProps } from './Buttons';
import { styles } from './PageHeader.styles';

const LONGEST_LARGE_TITLE = 18;

function Bell() {
  const { t } = useTranslation();
  const count = useUnreadAlertCount() ?? 0;
  return (
    <View>
      <IconAction
        icon="bell-outline"
        tone="inverse"
        label={count > 0 ? t('bellUnread', { count }) : t('bell')}
        onPress={() => openRoute('Alerts')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText variant="tab" tone="inverse">
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

export interface HeaderProps {
  title: string;
  actions?: IconActionProps[];
}

export function PageHeader({ title, actions = [] }: HeaderProps) {
  const { t } = useTranslation();
  const { canGoBack, aboveTabs } = usePlace();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {canGoBack && (
        <IconAction icon="arrow-left" tone="inverse" label={t('back')} onPress={goBack} />
      )}
      <View style={[styles.title, !canGoBack && styles.firstTitle]}>
        {title !== '' && (
          <AppText
            role="heading"
            variant={canGoBack || title.length > LONGEST_LARGE_TITLE ? 'innerHeader' : 'header'}
            tone="inverse"
          >
            {title}
          </AppText>
        )}
      </View>
      {actions.map(action => (
        <IconAction key={action.label} tone="inverse" {...action} />
      ))}
      {aboveTabs && !canGoBack && <Bell />}
    </View>
  );
}
