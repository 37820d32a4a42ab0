/** A timer before it starts. */
export interface TimerPlan {
  id: string;
  recipeId: string;
  recipeTitle: string;
  servings: number;
  /** Counted from 0. */
  step: number;
  seconds: number;
  /** What the cook can add with one tap. */
  extraSeconds: number;
}

/** It keeps the moment of ringing, not a count, so it goes on while the app is closed. */
export type Timer = TimerPlan & {
  startedAt: number;
  ringsAt: number;
  pausedAt: number | null;
};

export const USUAL_EXTRA_SECONDS = 60;

export function secondsLeft(timer: Timer, now: number) {
  const left = Math.ceil((timer.ringsAt - (timer.pausedAt ?? now)) / 1000);
  return Math.max(0, Math.min(left, timer.seconds));
}

export const isPaused = (timer: Timer) => timer.pausedAt !== null;

export const isUp = (timer: Timer, now: number) =>
  secondsLeft(timer, now) === 0;

export function started(plan: TimerPlan, now: number): Timer {
  return {
    ...plan,
    startedAt: now,
    ringsAt: now + plan.seconds * 1000,
    pausedAt: null,
  };
}

export function paused(timer: Timer, now: number): Timer {
  return { ...timer, pausedAt: timer.pausedAt ?? now };
}

export function resumed(timer: Timer, now: number): Timer {
  const pause = now - (timer.pausedAt ?? now);
  return { ...timer, ringsAt: timer.ringsAt + pause, pausedAt: null };
}

/** Time added to a timer that is up counts from now. */
export function extended(timer: Timer, now: number): Timer {
  const from = Math.max(timer.ringsAt, timer.pausedAt ?? now);
  return {
    ...timer,
    ringsAt: from + timer.extraSeconds * 1000,
    seconds: timer.seconds + timer.extraSeconds,
    extraSeconds: USUAL_EXTRA_SECONDS,
  };
}
