/** SQL for a timestamp column as the API writes it, which is what `toISOString` gives. */
export const isoTime = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Numbers the parameters of a statement that is built from parts. */
export class SqlParameters {
  readonly values: unknown[] = [];
  readonly bind = (value: unknown) => `$${this.values.push(value)}`;
}
