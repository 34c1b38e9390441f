import { STATUS_WORDS } from '@monitor-fiscal/domain/tracking';
import type { WorkStatus } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import type { Tone } from '../../theme';
import { capitalised } from '../../utils/formats';

export const STATUS_TONES: Record<WorkStatus, Tone> = {
  delayed: 'bad',
  paralyzed: 'warning',
  in_progress: 'primary',
  not_started: 'muted',
  completed: 'good',
  cancelled: 'muted',
};

/** English keeps the status in lower case, as in "delayed". */
export function useStatusName(): (status: WorkStatus) => string {
  const { language } = useFormats();
  return status =>
    language === 'pt' ? capitalised(STATUS_WORDS[status].pt) : STATUS_WORDS[status].en;
}

/** Keeps the source's decimals, so that 99,96% never reads as finished. */
export function useProgressText(): (pct: number | null) => string {
  const { t } = useTranslation('works');
  const { percent } = useFormats();
  return pct =>
    pct === null
      ? t('unknownPct')
      : percent(pct, [0, 1].find(decimals => Number(pct.toFixed(decimals)) === pct) ?? 2);
}
