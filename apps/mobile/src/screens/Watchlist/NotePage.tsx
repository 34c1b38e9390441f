import { characterCount } from '@monitor-fiscal/domain';
import { MAX_NOTE_LENGTH, noteTextSchema } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { AppText, NothingHere, Notice, Page } from '../../components';
import { FormField, FormPage, useCheckedForm } from '../../components/forms';
import { useFormats } from '../../hooks/useFormats';
import { useNotes } from '../../hooks/useNotes';
import type { RouteProps } from '../../navigation/routes';
import { queueWrite } from '../../stores/writeQueue';

function NoteForm({ params, text }: RouteProps<'NoteEditor'> & { text: string }) {
  const { t } = useTranslation('watchlist');
  const { number } = useFormats();
  const { id, name = '', ...noted } = params;
  const form = useCheckedForm(noteTextSchema, { text });
  const typed = number(characterCount(form.watch('text')));
  return (
    <FormPage
      title={t(id ? 'notes.edit' : 'notes.new')}
      form={form}
      onSave={values =>
        queueWrite({
          ...noted,
          ...values,
          name,
          kind: id ? 'editNote' : 'addNote',
          id: id ?? uuid(),
        })
      }
    >
      <AppText variant="strong">{name}</AppText>
      <FormField
        form={form}
        name="text"
        label={t('notes.field')}
        hint={t('characters', { typed, limit: number(MAX_NOTE_LENGTH) })}
        multiline
        autoFocus
      />
      <Notice icon="account-group-outline">{t('notes.audience')}</Notice>
    </FormPage>
  );
}

export function NotePage({ params }: RouteProps<'NoteEditor'>) {
  const { t } = useTranslation(['watchlist', 'common']);
  const reading = useNotes(params.entityId);
  const note = reading.items.find(({ id }) => id === params.id);
  return note || !params.id ? (
    <NoteForm params={params} text={note?.text ?? ''} />
  ) : (
    <Page title={t('notes.edit')} reading={reading}>
      {() => <NothingHere title={t('notes.gone')} />}
    </Page>
  );
}
