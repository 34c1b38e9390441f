import {
  type Day,
  dayIn,
  daysBetween,
  dayToLocalDate,
  firstDayOf,
  formatBrazilianDay,
  formatDecimal,
  type Instant,
  joined,
  type Language,
  type Month,
  monthOf,
  type SourceId,
  yearOf,
} from '@monitor-fiscal/domain';
import { format } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { i18n } from '../locales';

const CALENDARS = {
  pt: {
    locale: ptBR,
    long: "d 'de' MMMM",
    withYear: "d 'de' MMMM 'de' yyyy",
    month: "MMMM 'de' yyyy",
  },
  en: { locale: enUS, long: 'd MMMM', withYear: 'd MMMM yyyy', month: 'MMMM yyyy' },
};

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Dates and percentages in one language, as seen from the town on that day. */
export function formatsFor(language: Language, today: Day, timeZone: string) {
  const t = i18n.getFixedT(language, ['common', 'sources']);
  const { locale, ...patterns } = CALENDARS[language];
  const write = (day: Day, pattern: string) =>
    format(dayToLocalDate(day), pattern, { locale }).replace(/^1 de /, '1º de ');
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  const day = (value: Day) =>
    language === 'pt' ? formatBrazilianDay(value) : write(value, 'd MMM yyyy');
  const longDay = (value: Day) => write(value, patterns.withYear);
  const dayByName = (value: Day): string | undefined =>
    [t('yesterday'), t('today'), t('tomorrow')][daysBetween(today, value) + 1];
  const withTime =
    (writeDay: (value: Day) => string) =>
    (instant: Instant | number): string => {
      const date = new Date(instant);
      const itsDay = dayIn(timeZone, date);
      return t('dayAt', { day: dayByName(itsDay) ?? writeDay(itsDay), time: clock.format(date) });
    };
  const number = (value: number, decimals = 0) => {
    const text = formatDecimal(value, decimals);
    return language === 'pt' ? text : text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
  };

  return {
    language,
    day,
    longDay,
    number,
    dayHeading: (value: Day) =>
      capitalised(
        dayByName(value) ??
          (yearOf(value) === yearOf(today) ? write(value, patterns.long) : longDay(value)),
      ),
    relativeDay: (value: Day) => dayByName(value) ?? day(value),
    moment: withTime(day),
    /** For the end of a sentence, where a date takes a preposition and "yesterday" does not. */
    when: withTime(value => t('onDay', { day: day(value) })),
    list: (items: string[]) => joined(items, language),
    month: (value: Month) => write(firstDayOf(monthOf(value)), patterns.month),
    monthName: (value: Month) => write(firstDayOf(monthOf(value)), 'MMMM'),
    shortMonth: (value: Month) => write(firstDayOf(monthOf(value)), 'MMM'),
    percent: (value: number | null, decimals = 1) =>
      value === null ? '—' : `${number(value, decimals)}%`,
    sourceName: (id: SourceId): string => t(`sources:name.${id}`),
  };
}

export type Formats = ReturnType<typeof formatsFor>;
