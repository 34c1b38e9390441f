import type { FiscalKind } from '@monitor-fiscal/domain/fiscal';
import type { Tone } from '../../theme';

export const KIND_TONES: Record<FiscalKind, Tone> = { revenue: 'good', expense: 'bad' };
