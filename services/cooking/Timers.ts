import isEqual from 'fast-deep-equal';
import type { Alarms } from '../device/Device';
import type { Shelf, Shelves } from '../store/Shelves';
import {
  extended,
  isPaused,
  isUp,
  paused,
  resumed,
  started,
  type Timer,
  type TimerPlan,
} from './timer';
import { timerName } from './timerWords';

export const TIMER_SHELF = 'timers';

/** Stores the timers, and keeps one of the phone's alarms set for each that runs. */
export class Timers {
  private readonly shelf: Shelf<Timer>;

  constructor(
    shelves: Shelves,
    private readonly alarms: Alarms,
  ) {
    this.shelf = shelves.open(TIMER_SHELF);
  }

  async start(plan: TimerPlan) {
    // The pot doesn't wait while the cook reads the permission question.
    await this.shelf.put(plan.id, started(plan, Date.now()));
    await this.alarms.requestAccess();
    await this.setAllAlarms();
  }

  pause(timer: Timer) {
    return this.save(paused(timer, Date.now()));
  }

  resume(timer: Timer) {
    return this.save(resumed(timer, Date.now()));
  }

  extend(timer: Timer) {
    return this.save(extended(timer, Date.now()));
  }

  async stop({ id }: Timer) {
    await this.shelf.remove(id);
    await this.alarms.cancel(id);
  }

  /** A phone drops alarms that were set without permission, and all on a forced stop. */
  async setAllAlarms() {
    for (const timer of await this.shelf.all()) await this.setAlarm(timer);
  }

  private async save(timer: Timer) {
    await this.shelf.put(timer.id, timer);
    await this.alarms.cancel(timer.id);
    await this.setAlarm(timer);
  }

  private async setAlarm(timer: Timer): Promise<void> {
    if ((await this.alarms.access()) === 'denied') return;
    if (isPaused(timer) || isUp(timer, Date.now())) return;
    await this.alarms.schedule({
      id: timer.id,
      title: `Time’s up: ${timer.recipeTitle}`,
      body: timerName(timer),
      ringsAt: timer.ringsAt,
    });
    // The cook may have stopped or changed it while the phone was setting the alarm.
    const latest = await this.shelf.get(timer.id);
    if (isEqual(latest, timer)) return;
    await this.alarms.cancel(timer.id);
    if (latest) await this.setAlarm(latest);
  }
}
