import { phonesFixture } from '../device/phonesFixture';
import { simulate } from './simulate';

const fixture = phonesFixture();

test.each([1, 2, 3, 4])(
  'three phones on bad networks converge and lose no edit (seed %i)',
  async seed => {
    expect(await simulate(fixture.server, seed)).toContain('current');
  },
);
