import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FilterChips, MenuRow, MenuSection, Page, SwitchRow } from '../../components';
import { hasBiometrics } from '../../device/keychain';
import { useOwnDataExport } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { useMe } from '../../hooks/useMe';
import { openRoute } from '../../navigation/open';
import { chooseLock } from '../../session/lock';
import { checkStandingQuietly } from '../../session/standing';
import { chooseLanguage } from '../../stores/language';
import { useSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { PushSettingsRow } from '../Alerts/components/PushSettingsRow';
import { SignOutRow } from './components/SignOutRow';
import { SubscriptionSection } from './components/SubscriptionSection';
import { styles } from './Settings.styles';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'pt', label: 'Português' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsPage() {
  const { t } = useTranslation(['settings', 'accounts']);
  const { member, municipality } = useMe();
  const { language } = useFormats();
  const lockEnabled = useSession(state => state.lockEnabled);
  const [canLock, setCanLock] = useState(false);
  const exporting = useOwnDataExport();
  useEffect(() => {
    checkStandingQuietly();
    void hasBiometrics().then(setCanLock);
  }, []);

  return (
    <Page title={t('title')}>
      <MenuSection label={t('profile')}>
        <MenuRow
          icon="account-circle-outline"
          title={member.email}
          caption={`${t(`role.${member.role}`)} · ${municipality.name}/${municipality.state}`}
        />
        <MenuRow
          icon="key-outline"
          title={t('password.title')}
          onPress={() => openRoute('ChangePassword')}
        />
      </MenuSection>
      <SubscriptionSection />
      <MenuSection label={t('thisDevice')}>
        <PushSettingsRow />
        {(canLock || lockEnabled) && (
          <SwitchRow
            icon="fingerprint"
            title={t('lock')}
            caption={t('lockCaption')}
            value={lockEnabled}
            onChange={enabled =>
              chooseLock(enabled).catch(() => showToast(t('accounts:lock.refused')))
            }
          />
        )}
        <View style={styles.padded}>
          <AppText>{t('language')}</AppText>
          <FilterChips
            label={t('language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={chosen => void chooseLanguage(chosen)}
          />
        </View>
      </MenuSection>
      <MenuSection label={t('helpAndData')}>
        <MenuRow icon="lifebuoy" title={t('support')} onPress={() => openRoute('Support')} />
        <MenuRow
          icon="shield-account-outline"
          title={t('accounts:privacy')}
          onPress={() => openRoute('Privacy')}
        />
        <MenuRow
          icon="tray-arrow-down"
          title={t('export')}
          caption={exporting.busy ? t('exporting') : undefined}
          onPress={exporting.start}
        />
        <MenuRow
          icon="account-remove-outline"
          tone="bad"
          title={t('erase.title')}
          onPress={() => openRoute('DeleteAccount')}
        />
      </MenuSection>
      <MenuSection>
        <SignOutRow />
      </MenuSection>
    </Page>
  );
}
