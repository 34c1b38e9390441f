import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../stores/toast';
import { AppText } from './AppText';
import { IconAction } from './Buttons';
import { Tappable } from './Tappable';
import { styles } from './ToastHost.styles';

export function ToastHost() {
  const { t } = useTranslation();
  const toast = useToast(state => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(hideToast, toast.action ? 10_000 : 5_000);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View role="alert" style={[styles.toast, { marginBottom: bottom }]}>
      <AppText variant="small" tone="inverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="smallStrong" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
      <IconAction icon="close" tone="inverse" label={t('close')} onPress={hideToast} />
    </View>
  );
}
