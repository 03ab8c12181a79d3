import { wallClock } from '@frutear/core/place';
import type { WalkSummary } from '@frutear/core/walks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { getLocale } from '../../i18n/locale';
import { getServerTimeMs } from '../serverTime';

const DATE_LOCALES = { en: enUS, 'pt-BR': ptBR };

export type WalkSchedule = Pick<WalkSummary, 'startsAt' | 'endsAt' | 'utcOffsetMin' | 'timeZone'>;

const formatLocalized = (date: Date, pattern: string) =>
  format(date, pattern, { locale: DATE_LOCALES[getLocale()] });

const getIsoDate = (instant: string | number, utcOffsetMin: number) =>
  wallClock(instant, utcOffsetMin).slice(0, 10);

export const isSameDay = (first: string, second: string, utcOffsetMin: number) =>
  getIsoDate(first, utcOffsetMin) === getIsoDate(second, utcOffsetMin);

/** The calendar date of `instant` at `utcOffsetMin`, as a local Date for date-fns. */
const getCalendarDate = (instant: string | number, utcOffsetMin: number) =>
  parseISO(getIsoDate(instant, utcOffsetMin));

export const getDeviceOffsetMin = (instant: string | number) =>
  -new Date(instant).getTimezoneOffset();

export const formatTime = (instant: string | number, utcOffsetMin: number) =>
  wallClock(instant, utcOffsetMin).slice(11);

export const formatDate = (instant: string | number) =>
  formatLocalized(new Date(instant), 'd MMM yyyy');

export const formatMonth = (month: number, width: 'short' | 'long' = 'long') =>
  formatLocalized(new Date(2000, month - 1), width === 'short' ? 'MMM' : 'MMMM');

export function formatDay(instant: string | number, utcOffsetMin: number): string {
  const date = getCalendarDate(instant, utcOffsetMin);
  const today = getCalendarDate(getServerTimeMs(), utcOffsetMin);
  const dayDifference = differenceInCalendarDays(date, today);
  if (dayDifference === 0) return t('common.today');
  if (dayDifference === 1) return t('common.tomorrow');
  if (dayDifference === -1) return t('common.yesterday');
  const yearPattern = date.getFullYear() === today.getFullYear() ? '' : ' yyyy';
  return formatLocalized(date, t('common.dayPattern') + yearPattern);
}

/** Returns " (São Paulo time)", or "" when the device has the same UTC offset as the walk. */
export function formatZoneSuffix({ startsAt, timeZone, utcOffsetMin }: WalkSchedule): string {
  if (getDeviceOffsetMin(startsAt) === utcOffsetMin) return '';
  // IANA zone names are ASCII.
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ').replace(/^Sao /, 'São ');
  return ` (${t('common.zoneName', { city })})`;
}

export function formatTimeSpan({
  startsAt,
  endsAt,
  utcOffsetMin,
}: Omit<WalkSchedule, 'timeZone'>): string {
  return `${formatDay(startsAt, utcOffsetMin)} · ${formatTime(startsAt, utcOffsetMin)}–${formatTime(endsAt, utcOffsetMin)}`;
}

export const formatSchedule = (schedule: WalkSchedule) =>
  formatTimeSpan(schedule) + formatZoneSuffix(schedule);
