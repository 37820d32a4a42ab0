import { userInfo } from 'node:os';

/** The address for `pg`, with these PostgreSQL settings in force from the start of each connection. */
export function connectionUrl(
  databaseUrl: string,
  settings: Record<string, string> = {},
): string {
  const url = new URL(databaseUrl);
  const { searchParams } = url;
  // pg would take $USER, which a service may not have.
  if (!url.username && !searchParams.has('user')) {
    searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const options = [
    ...searchParams.getAll('options'),
    ...Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`),
  ];
  if (options.length > 0) searchParams.set('options', options.join(' '));
  return url.href;
}
