import { DatabaseError } from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

export const SqlState = {
  missingReference: '23503',
  duplicate: '23505',
  refusedByPolicy: '42501',
} as const;

/** Lost connections, a standby, deadlocks, exhausted resources, shutdowns and timeouts. */
const PASSING_STATES = /^(08|25006|25P03|40|53|57)/;

export class NoConnectionError extends Error {
  constructor(cause: unknown) {
    super('No connection to PostgreSQL', { cause });
  }
}

function refusalIn(error: unknown) {
  const cause: unknown =
    error instanceof QueryFailedError ? error.driverError : error;
  return cause instanceof DatabaseError ? cause : undefined;
}

export const sqlStateOf = (error: unknown) => refusalIn(error)?.code;

export const violatedConstraint = (error: unknown) =>
  refusalIn(error)?.constraint;

/** PostgreSQL undid the transaction in favour of another, so running it again is safe. */
export const lostToAnother = (error: unknown) =>
  ['40001', '40P01'].includes(sqlStateOf(error) ?? '');

/** Whether the same request may well succeed later. */
export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof QueryFailedError) {
    const state = sqlStateOf(error);
    // Without a state, PostgreSQL never answered.
    return !state || PASSING_STATES.test(state);
  }
  return (
    error instanceof NoConnectionError ||
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
