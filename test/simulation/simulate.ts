import assert from 'node:assert/strict';
import { hasCode } from '../../services/AppError';
import { addMenu } from '../device/menuSteps';
import { newCook, TestPhone } from '../device/TestPhone';
import { ACTIONS } from './actions';
import { History } from './history';
import { checkPromises } from './promises';
import { PHONES, scenarioFor, type Step } from './scenario';
import { withSteppedTime } from './steppedTime';

const STEP_MS = 60_000;

async function syncCleanly(phones: TestPhone[]) {
  for (const phone of phones) {
    phone.network.heal();
    const { online, problem } = await phone.sync();
    assert.deepEqual({ online, problem }, { online: true, problem: null });
  }
}

async function withMishaps(
  phone: TestPhone,
  { fates, crashAfter }: Step,
  act: () => Promise<unknown>,
) {
  const fatesLeft = [...fates];
  phone.network.fateOf = () => fatesLeft.shift() ?? 'deliver';
  if (crashAfter === null) return act();

  phone.device.writesLeft = crashAfter;
  await act().catch(error => {
    if (!hasCode(error, 'storage_full')) throw error;
  });
  return phone.restart();
}

/** Plays one seed's story on one cook's phones, and resolves to what became of each saved edit. */
export async function simulate(server: { url: string }, seed: number) {
  const { clockSkews, steps } = scenarioFor(seed);
  const start = () => TestPhone.start(server);
  const phones = await Promise.all(Array.from({ length: PHONES }, start));
  const newPhone = await start();
  const history = new History();
  const cook = newCook();

  async function play(advance: (ms: number) => void) {
    for (const [index, phone] of phones.entries()) {
      phone.clockSkewMs = clockSkews[index]!;
      await phone.session[index === 0 ? 'signUp' : 'signIn'](cook);
    }
    await syncCleanly(phones);
    const menuId = await addMenu(phones[0]!);
    await syncCleanly(phones);

    for (const [at, step] of steps.entries()) {
      advance(STEP_MS);
      const phone = phones[step.phone]!;
      const turn = { at, choice: step.choice, phone, phones, menuId, history };
      await withMishaps(phone, step, () => ACTIONS[step.action](turn));
    }

    advance(STEP_MS);
    await newPhone.session.signIn(cook);
    await syncCleanly([...phones, ...phones, newPhone]);
    return checkPromises(phones, newPhone, history);
  }

  try {
    return await withSteppedTime(play);
  } finally {
    await Promise.all([...phones, newPhone].map(phone => phone.close()));
  }
}
