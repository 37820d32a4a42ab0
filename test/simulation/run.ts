// npm run test:simulation -- [how many seeds] [the first seed]
import { startTestServer } from '../../server/test/test-server';
import type { Outcome } from './promises';
import { simulate } from './simulate';

const REPORT_EVERY = 50;

async function main(count = 100, firstSeed = 1) {
  if (!(count >= 1) || !Number.isInteger(count + firstSeed)) {
    throw new Error('Usage: npm run test:simulation -- [seeds] [first seed]');
  }
  const server = await startTestServer();
  const edits = new Map<Outcome, number>();
  const failedSeeds: number[] = [];

  for (let played = 1; played <= count; played++) {
    const seed = firstSeed + played - 1;
    try {
      for (const outcome of await simulate(server, seed)) {
        edits.set(outcome, (edits.get(outcome) ?? 0) + 1);
      }
    } catch (error) {
      failedSeeds.push(seed);
      console.error(`Seed ${seed} failed:`, error);
    }
    if (played % REPORT_EVERY === 0) console.error(`${played} of ${count}`);
  }
  await server.close();

  console.log('| Saved edits | Count |\n| --- | ---: |');
  edits.forEach((total, outcome) => console.log(`| ${outcome} | ${total} |`));
  console.log(`\n${count - failedSeeds.length} of ${count} seeds passed.`);
  if (failedSeeds.length > 0) {
    console.log(`Failed: ${failedSeeds.join(', ')}`);
    process.exitCode = 1;
  }
}

void main(...process.argv.slice(2).map(Number));
