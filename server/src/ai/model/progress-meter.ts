import type { AiProgress } from '../../../../shared/schemas/ai';

const CHARACTERS_PER_TOKEN = 3.5;
const SMALLEST_STEP = 0.02;
const OPENING_TITLE = /^\s*\{\s*"title"\s*:\s*"([^"\\]{1,120})"/;

/** Turns a growing answer into a few dozen progress events. */
export class ProgressMeter {
  private latest: AiProgress = { stage: 'queued', fraction: 0 };

  constructor(
    private readonly answerTokens: number,
    private readonly report: (progress: AiProgress) => void,
  ) {}

  enter(stage: Exclude<AiProgress['stage'], 'writing'>) {
    this.send({ stage, fraction: this.latest.fraction });
  }

  written(text: string) {
    const share = text.length / CHARACTERS_PER_TOKEN / this.answerTokens;
    // Nears 1 without reaching it, however long the answer turns out.
    const estimate = Math.floor(Math.tanh(1.4 * share) * 99) / 100;
    const fraction = Math.max(estimate, this.latest.fraction);
    const title = OPENING_TITLE.exec(text)?.[1];
    if (
      this.latest.stage !== 'writing' ||
      this.latest.title !== title ||
      fraction - this.latest.fraction >= SMALLEST_STEP
    ) {
      this.send({ stage: 'writing', fraction, title });
    }
  }

  private send(progress: AiProgress) {
    this.latest = progress;
    this.report(progress);
  }
}
