import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, AppText, InfoCard, Notice } from '../../../components';
import { shareText } from '../../../device/share';
import type { QueuedWrite, Write } from '../../../queue/writes';
import { askToConfirm } from '../../../stores/confirmation';
import { discardWrite, useQueuedWrites } from '../../../stores/writeQueue';
import { styles } from '../Watchlist.styles';

function typedTextOf(write: Write): string | undefined {
  if (write.kind === 'support') {
    return write.body;
  }
  return 'text' in write ? write.text : undefined;
}

function RefusedWrite({ entry: { key, write, refusal } }: { entry: QueuedWrite }) {
  const { t } = useTranslation(['watchlist', 'common']);
  const text = typedTextOf(write);
  const confirmLoss = () =>
    askToConfirm({
      title: t('common:form.discardTitle'),
      confirmLabel: t('common:form.discard'),
      destructive: true,
    });
  async function discard() {
    if (text === undefined || (await confirmLoss())) {
      await discardWrite(key);
    }
  }
  return (
    <InfoCard>
      <Notice tone="warning" title={t(`refused.${write.kind}`)}>
        {write.kind === 'support' && refusal === 'limit_reached'
          ? t('refused.dailyLimit')
          : t(`common:failure.${refusal ?? 'unknown'}`)}
      </Notice>
      <AppText variant="smallStrong">
        {write.kind === 'support' ? write.subject : write.name}
      </AppText>
      {text !== undefined && <AppText selectable>{text}</AppText>}
      <View style={styles.buttons}>
        {text !== undefined && (
          <ActionButton kind="text" label={t('refused.copy')} onPress={() => shareText(text)} />
        )}
        <ActionButton
          kind="text"
          destructive
          label={t('common:form.discard')}
          onPress={() => void discard()}
        />
      </View>
    </InfoCard>
  );
}

/** Writes that the server turned down, kept with their text until the user discards them. */
export function RefusedWrites({ only }: { only?: (write: Write) => boolean }) {
  return useQueuedWrites()
    .entries.filter(({ refusal, write }) => refusal && (only?.(write) ?? true))
    .map(entry => <RefusedWrite key={entry.key} entry={entry} />);
}
