import { findDurations } from '../../shared/recipes/durations';
import { USUAL_EXTRA_SECONDS, type TimerPlan } from './timer';

/** Longer times mostly say how long a dish keeps. */
const LONGEST_SECONDS = 24 * 3600;

export type TimerPlace = Pick<
  TimerPlan,
  'recipeId' | 'recipeTitle' | 'servings' | 'step'
>;

/** The lengths of time in a step that are worth a timer. */
export const findTimes = (text: string) =>
  findDurations(text).filter(
    ({ seconds }) => seconds > 0 && seconds <= LONGEST_SECONDS,
  );

/** A range rings at its short end, and then offers the rest. */
export function planTimer(
  place: TimerPlace,
  seconds: number,
  secondsMax?: number | null,
): TimerPlan {
  return {
    ...place,
    id: `${place.recipeId}.${place.step}.${seconds}`,
    seconds,
    extraSeconds: secondsMax ? secondsMax - seconds : USUAL_EXTRA_SECONDS,
  };
}

/** One timer for each different time that a step names. */
export function planTimersIn(text: string, place: TimerPlace) {
  return findTimes(text)
    .map(({ seconds, secondsMax }) => planTimer(place, seconds, secondsMax))
    .filter(
      (plan, at, all) => all.findIndex(({ id }) => id === plan.id) === at,
    );
}
