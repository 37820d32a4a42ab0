import { MemoryDevice } from '../../test/device/MemoryDevice';
import { Records } from '../store/Records';
import { Shelves } from '../store/Shelves';
import { TIMER_SHELF, Timers } from './Timers';

const PLAN = {
  id: 'simmer',
  recipeId: 'soup',
  recipeTitle: 'Leek soup',
  step: 0,
  servings: 4,
  seconds: 1200,
  extraSeconds: 60,
};

test.each(['stop', 'pause', 'extend'])(
  'an alarm that is being set still follows "%s"',
  async change => {
    const records = await Records.open(
      new MemoryDevice('').storage.open('local'),
    );
    const shelves = new Shelves(records, () => {});
    const shelf = shelves.open(TIMER_SHELF);
    const ringsAt = new Map();
    const alarms = {
      requestAccess: async () => {},
      access: jest.fn(async () => 'granted'),
      schedule: async alarm => void ringsAt.set(alarm.id, alarm.ringsAt),
      cancel: async id => void ringsAt.delete(id),
    };
    const timers = new Timers(shelves, alarms);
    alarms.access.mockImplementationOnce(async () => {
      await timers[change](await shelf.get(PLAN.id));
      return 'granted';
    });

    await timers.start(PLAN);

    const stored = await shelf.get(PLAN.id);
    expect([...ringsAt.values()]).toEqual(
      change === 'extend' ? [stored.ringsAt] : [],
    );
  },
);
