import type { SourceId } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import { AppText } from './AppText';

export function SourceCredit({ sources }: { sources: readonly SourceId[] }) {
  const { t } = useTranslation('sources');
  const { sourceName } = useFormats();
  return (
    <AppText variant="caption" tone="muted">
      {t('credit', { sources: sources.map(sourceName).join(', ') })}
    </AppText>
  );
}
