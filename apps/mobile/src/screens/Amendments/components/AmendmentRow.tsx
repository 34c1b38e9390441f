import { formatBrl } from '@monitor-fiscal/domain';
import type { Amendment } from '@monitor-fiscal/domain/amendments';
import { useTranslation } from 'react-i18next';
import { AppText, LabelledBar, ListRow, StatusChip } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';

export function AmendmentRow({ amendment }: { amendment: Amendment }) {
  const { t } = useTranslation('amendments');
  const { percent } = useFormats();
  const { id, author, type, object, executionPct, paidCents, committedCents, plan } = amendment;
  const share = (executionPct ?? 0) / 100;
  return (
    <ListRow
      title={author}
      caption={`${t(`type.${type}`)} · ${object}`}
      trailing={percent(executionPct)}
      onPress={() => openRoute('AmendmentDetail', { id })}
    >
      {plan?.blocked && <StatusChip tone="bad" icon="cancel" label={t('blocked')} />}
      <LabelledBar fraction={share} tone={share >= 1 ? 'good' : 'primary'} />
      <AppText variant="caption">
        {t('paidOf', { paid: formatBrl(paidCents), committed: formatBrl(committedCents) })}
      </AppText>
    </ListRow>
  );
}
