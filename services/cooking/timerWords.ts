import { formatMinutes } from '../../shared/recipes/durations';
import { joinPresent } from '../../shared/text/cleanText';
import type { TimerPlan } from './timer';

/** "30 s", "20 min" or "1 h 30 min". */
export function formatLength(seconds: number) {
  const minutes = Math.floor(seconds / 60);
  const rest = seconds % 60;
  return joinPresent(
    [minutes > 0 && formatMinutes(minutes), rest > 0 && `${rest} s`],
    ' ',
  );
}

/** "0:09", "19:42" or "1:05:00". */
export function formatCountdown(seconds: number) {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const start = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}

export const timerName = ({ step, seconds }: TimerPlan) =>
  `Step ${step + 1} · ${formatLength(seconds)}`;
