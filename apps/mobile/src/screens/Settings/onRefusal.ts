import type { ErrorCode } from '@monitor-fiscal/domain';
import { failureCodeOf } from '../../api/failure';

/** For a form's `onSave`: shows one expected refusal its own way, and keeps the page open. */
export const onRefusal =
  (code: ErrorCode, show: () => void) =>
  (error: unknown): false => {
    if (failureCodeOf(error) !== code) {
      throw error;
    }
    show();
    return false;
  };
