import type { Endpoint } from '@monitor-fiscal/domain';
import { useEffect, useRef } from 'react';
import type * as z from 'zod';
import { useOnline } from '../api/connection';
import { heldQueriesOf } from '../api/queryClient';
import { i18n } from '../locales';
import { showToast } from '../stores/toast';
import type { Reading } from './useReading';

/** A list whose opening view can be had neither from the device nor the server shows the last held. */
export function useLastViewFallback<Filter>(
  list: Endpoint,
  { data, error }: Reading<unknown>,
  restorable: z.ZodType<Filter>,
  show: (filter: Filter) => void,
): void {
  const isCutOff = !useOnline() || error !== null;
  const isOpening = useRef(true);

  useEffect(() => {
    if (isOpening.current && data === undefined && isCutOff) {
      const [last] = heldQueriesOf(list).flatMap(query => restorable.safeParse(query).data ?? []);
      if (last !== undefined) {
        show(last);
        showToast(i18n.t('showingLastView'));
      }
    }
    isOpening.current &&= data === undefined && !isCutOff;
  }, [list, data, isCutOff, restorable, show]);
}
