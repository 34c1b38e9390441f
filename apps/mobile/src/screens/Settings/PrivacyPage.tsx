import { useTranslation } from 'react-i18next';
import { InfoCard, Page } from '../../components';
import { PrivacyNotice } from './components/PrivacyNotice';

export function PrivacyPage() {
  const { t } = useTranslation('accounts');
  return (
    <Page title={t('privacy')}>
      <InfoCard>
        <PrivacyNotice />
      </InfoCard>
    </Page>
  );
}
