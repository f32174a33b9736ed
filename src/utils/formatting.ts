import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { zhTW } from 'date-fns/locale/zh-TW';
import { removeInvisibleCharacters } from '@protocol/text';
import { i18n } from '@/i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;
const HAN_CHARACTER_PATTERN = /\p{Script=Han}/u;

/** `下午 2:05` */
export function formatTimeOfDay(dateTime: string): string {
  return format(dateTime, 'a h:mm', { locale: zhTW });
}

/** `今天`, `昨天`, `1月8日` or `2026年12月29日` */
export function formatDay(dateTime: string): string {
  if (isToday(dateTime)) return i18n.t('common.today');
  if (isYesterday(dateTime)) return i18n.t('common.yesterday');
  return format(dateTime, isThisYear(dateTime) ? 'M月d日' : 'y年M月d日');
}

/** `1月8日 下午 2:05` */
export function formatDayAndTime(dateTime: string): string {
  return `${formatDay(dateTime)} ${formatTimeOfDay(dateTime)}`;
}

/** `下午 2:05`, `昨天 下午 2:05`, or the day alone for anything older */
export function formatTimestamp(dateTime: string): string {
  if (isToday(dateTime)) return formatTimeOfDay(dateTime);
  return isYesterday(dateTime) ? formatDayAndTime(dateTime) : formatDay(dateTime);
}

/** `02:14`. The minutes continue past 59. */
export function formatElapsedTime(elapsedSeconds: number): string {
  return [Math.floor(elapsedSeconds / 60), elapsedSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatByteCount(byteCount: number): string {
  if (byteCount >= GIGABYTE) return `${(byteCount / GIGABYTE).toFixed(1)} GB`;
  if (byteCount >= MEGABYTE) return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / KILOBYTE)} KB`;
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(i18n.t('common.separator'));
}

export function getFirstCharacter(text: string): string {
  return Array.from(removeInvisibleCharacters(text))[0]?.toUpperCase() ?? '';
}

/** A Chinese name is abbreviated by its last character, any other name by its first. */
export function getNameInitial(name: string): string {
  return (
    Array.from(name).findLast((character) => HAN_CHARACTER_PATTERN.test(character)) ?? getFirstCharacter(name)
  );
}
