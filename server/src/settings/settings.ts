import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;
const SECRET_ADVICE = `must be at least ${MIN_SECRET_LENGTH} random characters: make one with \`openssl rand -base64 48\``;
const PLACEHOLDER_SECRET = /change.?(me|this)|replace.?(me|this)|your.?secret/i;

const urlWith = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const integer = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
};

const commaSeparated = z.string().transform(list =>
  list
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

const addressOrRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const S3_SETTINGS = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

const settingsSchema = z
  .object({
    DATABASE_URL: urlWith(
      /^postgres(ql)?$/,
      'postgres://user:password@host/database',
    ),
    DATABASE_POOL_SIZE: integer(2, 500).default(10),
    JWT_SECRET: z.string(SECRET_ADVICE).refine(isStrongSecret, SECRET_ADVICE),

    HOST: z.string().default('127.0.0.1'),
    PORT: integer(0, 65_535).default(3000),
    TRUST_PROXY: z
      .union(
        [
          integer(0, 10),
          commaSeparated.pipe(
            z.array(addressOrRange.or(z.enum(['loopback', 'uniquelocal']))),
          ),
        ],
        'must be the number of proxies in front of the server, or their addresses',
      )
      .default(0),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    RATE_LIMIT_SCALE: z.coerce
      .number('must be a number')
      .positive('must be more than 0')
      .default(1),
    LINK_ALLOW_ADDRESSES: commaSeparated
      .pipe(z.array(addressOrRange))
      .default([]),

    MEDIA_DIR: z.string().default('media'),
    S3_ENDPOINT: urlWith(/^https?$/, 'https://files.example.org').optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),

    MODEL_URL: urlWith(/^https?$/, 'http://127.0.0.1:11434/v1')
      .overwrite(url => url.replace(/\/$/, ''))
      .endsWith('/v1', 'must end in /v1')
      .optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_CONTEXT_TOKENS: integer(4096, 10_000_000).default(4096),
    MODEL_PARALLEL_CALLS: integer(1, 256).default(1),

    SMTP_URL: urlWith(
      /^smtps?$/,
      'smtps://user:password@mail.example.org',
    ).optional(),
    MAIL_FROM: z.string().default('Ladlebook <ladlebook@localhost>'),
  })
  .superRefine((settings, context) => {
    if (!S3_SETTINGS.some(name => settings[name])) return;
    for (const name of S3_SETTINGS.filter(name => !settings[name])) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'is needed with the other S3 settings',
      });
    }
  });

/** Services read these through `ConfigService<Settings, true>`. */
export type Settings = z.infer<typeof settingsSchema>;

function isStrongSecret(secret: string) {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_SECRET_VARIETY &&
    !PLACEHOLDER_SECRET.test(secret)
  );
}

/** Throws a line for each bad setting, with its name and never its value. A blank one is unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues
      .map(({ path, message }) => `${String(path[0])} ${message}`)
      .join('\n'),
  );
}
