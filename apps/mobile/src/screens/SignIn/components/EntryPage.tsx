import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, IconAction, type IconName } from '../../../components';
import { space } from '../../../theme';
import { styles } from '../SignIn.styles';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onBack?: () => void;
  /** Other ways in, under the card. */
  below?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen before the app opens: one card over a tall header. */
export function EntryPage({ title, subtitle, icon, onBack, below, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.md }}
      >
        <View style={styles.hero}>
          {onBack && (
            <View style={styles.back}>
              <IconAction icon="arrow-left" tone="inverse" label={t('back')} onPress={onBack} />
            </View>
          )}
          {icon && (
            <View style={styles.mark}>
              <Icon name={icon} size={32} tone="primary" />
            </View>
          )}
          <AppText variant="figure" role="heading" tone="inverse">
            {title}
          </AppText>
          {subtitle !== undefined && <AppText tone="inverse">{subtitle}</AppText>}
        </View>
        <View style={styles.card}>{children}</View>
        <View style={styles.below}>{below}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
