import dayjs from 'dayjs';
import type { Day } from '../types/records';

/** The calendar day of a moment, on the phone's clock. */
export const dayOf = (moment: dayjs.ConfigType): Day =>
  dayjs(moment).format('YYYY-MM-DD');

export const currentDay = (): Day => dayOf(new Date());

export const dayBefore = (day: Day): Day =>
  dayOf(dayjs(day).subtract(1, 'day'));

/** False for other spellings, and for days like 30 February. */
export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(text) === text;

/** `3 Nov` within the year of `today`, and `3 Nov 2025` otherwise. */
export const showDay = (day: Day, today: Day = currentDay()): string =>
  dayjs(day).format(
    day.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY',
  );
