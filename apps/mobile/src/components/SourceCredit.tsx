import type { SourceId } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import { AppText } from './AppText';

export function SourceCredit({ sources }: { sources: readonly SourceId[] }) {
  const { t } = useTranslation('sources');
  const { list, sourceName } = useFormats();
  return (
    <AppText variant="caption" tone="muted">
      {t('credit', { count: sources.length, sources: list(sources.map(sourceName)) })}
    </AppText>
  );
}
