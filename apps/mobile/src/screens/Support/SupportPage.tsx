import { supportDraftSchema } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { isOnline } from '../../api/connection';
import { AppText, ListRow, MenuSection, StatusChip } from '../../components';
import { FormField, FormPage, useCheckedForm } from '../../components/forms';
import { useFormats } from '../../hooks/useFormats';
import { useMe } from '../../hooks/useMe';
import { useSupportMessages } from '../../hooks/useSupportMessages';
import type { RouteProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import { queueWrite } from '../../stores/writeQueue';
import { RefusedWrites } from '../Watchlist/components/RefusedWrites';

const BLANK = { subject: '', body: '' };

function PastMessages() {
  const { t } = useTranslation('support');
  const { moment } = useFormats();
  const { items } = useSupportMessages();
  return (
    items.length > 0 && (
      <MenuSection label={t('past')}>
        {items.map(({ id, subject, body, sentAt, waiting }) => (
          <ListRow
            key={id}
            title={subject}
            caption={moment(sentAt)}
            trailing={
              <StatusChip
                tone={waiting ? 'warning' : 'good'}
                label={t(waiting ? 'queued' : 'sent')}
              />
            }
          >
            <AppText variant="small" selectable>
              {body}
            </AppText>
          </ListRow>
        ))}
      </MenuSection>
    )
  );
}

export function SupportPage({ params }: RouteProps<'Support'>) {
  const { t } = useTranslation('support');
  const { email } = useMe().member;
  const form = useCheckedForm(supportDraftSchema, { ...BLANK, ...params });
  return (
    <FormPage
      title={t('title')}
      form={form}
      saveLabel={t('send')}
      onSave={draft => queueWrite({ ...draft, kind: 'support', id: uuid() })}
      onSaved={() => {
        form.reset(BLANK);
        showToast(t(isOnline() ? 'accepted' : 'acceptedOffline'));
      }}
    >
      <AppText variant="small" tone="muted">
        {t('intro', { email })}
      </AppText>
      <FormField form={form} name="subject" label={t('subject')} />
      <FormField form={form} name="body" label={t('body')} multiline />
      <RefusedWrites only={({ kind }) => kind === 'support'} />
      <PastMessages />
    </FormPage>
  );
}
