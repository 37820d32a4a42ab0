import { oneAtATime } from '../pacing';
import type { RunOptions } from './AiJobs';

type Runner<Input, Result> = (
  input: Input,
  options: RunOptions,
) => Promise<Result>;

/** Gives a wrapper whose runners go one at a time, in the order they were called. */
export function takingTurns() {
  const inTurn = oneAtATime();
  let inLine = 0;

  return <Input, Result>(run: Runner<Input, Result>): Runner<Input, Result> =>
    (input, options) => {
      if (inLine > 0) options.onProgress({ stage: 'queued', fraction: 0 });
      inLine += 1;
      return inTurn(() => run(input, options)).finally(() => (inLine -= 1));
    };
}
