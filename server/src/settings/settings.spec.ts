import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://ladlebook:hunter2@db.internal/ladlebook',
  JWT_SECRET: 'Zq8vK2mXw5LpR7tYb3NcZq8vK2mXw5Lp',
};

test('two settings are enough, and a blank one is unset', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', MODEL_URL: ' ' })).toMatchObject(
    {
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: 0,
      LINK_ALLOW_ADDRESSES: [],
      RATE_LIMIT_SCALE: 1,
    },
  );
});

test.each([
  [
    'DATABASE_URL',
    'postgresql:///ladlebook?host=/run/postgresql',
    'postgresql:///ladlebook?host=/run/postgresql',
  ],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ['LINK_ALLOW_ADDRESSES', '127.0.0.1, ::1,', ['127.0.0.1', '::1']],
  ['MODEL_URL', 'http://gpu:11434/v1/', 'http://gpu:11434/v1'],
  ['RATE_LIMIT_SCALE', '0.5', 0.5],
])('%s takes %s', (name, given, read) => {
  expect(readSettings({ ...REQUIRED, [name]: given })[name]).toEqual(read);
});

test.each([
  ['JWT_SECRET', undefined],
  ['JWT_SECRET', 'Zq8vK2mXw5Lp'],
  ['JWT_SECRET', 'secret'.repeat(10)],
  ['JWT_SECRET', 'please-change-me-before-going-to-production'],
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://ladlebook:hunter2@db/ladlebook'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'everyone'],
  ['MODEL_URL', 'http://gpu:11434'],
  ['SMTP_URL', 'hunter2@mail'],
  ['LINK_ALLOW_ADDRESSES', 'intranet'],
  ['RATE_LIMIT_SCALE', '-3'],
])('%s refuses %s, by name and without repeating it', (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(String(value));
});

test('half of the S3 settings are refused rather than ignored', () => {
  expect(() => readSettings({ ...REQUIRED, S3_BUCKET: 'photos' })).toThrow(
    'S3_ENDPOINT is needed',
  );
});
