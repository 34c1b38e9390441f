import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../locales';
import { type Formats, formatsFor } from '../utils/formats';
import { useTimeZone, useToday } from './useToday';

let latest: { key: string; formats: Formats } | undefined;

export function useFormats(): Formats {
  useTranslation(); // Renders again when the language changes.
  const language = currentLanguage();
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(() => {
    // Shared by every row of a list, since building an Intl format is slow on phones.
    const key = [language, today, timeZone].join();
    if (latest?.key !== key) {
      latest = { key, formats: formatsFor(language, today, timeZone) };
    }
    return latest.formats;
  }, [language, today, timeZone]);
}
