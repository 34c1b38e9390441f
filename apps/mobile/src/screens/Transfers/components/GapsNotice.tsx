import { type Gaps, yearsText } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';

export function GapsNotice({ gaps = [] }: { gaps?: Gaps }) {
  const { t } = useTranslation('transfers');
  const { sourceName, language } = useFormats();
  const missing = gaps.map(
    ({ sourceId, years }) => `${sourceName(sourceId)}, ${yearsText(years, language)}`,
  );
  return gaps.length > 0 ? (
    <Notice tone="warning" title={t('gaps.title')}>
      {t('gaps.message', { missing: missing.join('; ') })}
    </Notice>
  ) : null;
}
