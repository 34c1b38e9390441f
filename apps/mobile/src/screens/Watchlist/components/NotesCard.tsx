import type { Note, NotedType } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ActionButton, AppText, IconAction, InfoCard } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { useMe } from '../../../hooks/useMe';
import { useNotes } from '../../../hooks/useNotes';
import { openRoute } from '../../../navigation/open';
import type { Shown } from '../../../queue/overlays';
import { askToConfirm } from '../../../stores/confirmation';
import { queueOrTell } from '../../../stores/writeQueue';
import { styles } from '../Watchlist.styles';
import { WaitingMark } from './WaitingMark';

interface Noted {
  entityType: NotedType;
  entityId: string;
  name: string;
}

function NoteEntry({ note, noted }: { note: Shown<Note>; noted: Noted }) {
  const { t } = useTranslation('watchlist');
  const { moment } = useFormats();
  const isOwn = note.memberId === useMe().member.id;
  const { id } = note;
  const byline = [
    isOwn ? t('notes.you') : note.authorEmail,
    moment(note.createdAt),
    ...(note.updatedAt === note.createdAt ? [] : [t('notes.edited')]),
  ];

  async function remove() {
    const question = { title: t('notes.deleteTitle'), message: t('notes.deleteMessage') };
    if (await askToConfirm({ ...question, confirmLabel: t('delete'), destructive: true })) {
      await queueOrTell({ ...noted, kind: 'deleteNote', id });
    }
  }

  return (
    <View style={styles.note}>
      <AppText selectable>{note.text}</AppText>
      {note.waiting && <WaitingMark />}
      <View style={styles.row}>
        <AppText variant="caption" tone="muted" style={styles.grows}>
          {byline.join(' · ')}
        </AppText>
        {isOwn && (
          <>
            <IconAction
              icon="pencil-outline"
              label={t('notes.edit')}
              onPress={() => openRoute('NoteEditor', { ...noted, id })}
            />
            <IconAction
              icon="trash-can-outline"
              tone="muted"
              label={t('notes.delete')}
              onPress={remove}
            />
          </>
        )}
      </View>
      <Divider />
    </View>
  );
}

export function NotesCard(noted: Noted) {
  const { t } = useTranslation(['watchlist', 'common']);
  const { data, items, error } = useNotes(noted.entityId);
  const unloaded = t(error ? 'notes.notLoaded' : 'common:loading');
  return (
    <InfoCard label={t('notes.title')}>
      {items.map(note => (
        <NoteEntry key={note.id} note={note} noted={noted} />
      ))}
      {(!data || items.length === 0) && (
        <AppText variant="small" tone="muted">
          {data ? t('notes.none') : unloaded}
        </AppText>
      )}
      <ActionButton
        kind="outlined"
        icon="note-plus-outline"
        label={t('notes.add')}
        onPress={() => openRoute('NoteEditor', noted)}
      />
    </InfoCard>
  );
}
