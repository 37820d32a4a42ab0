import { cancelledError } from '../AppError';

interface Turn<Ticket> {
  ticket: Ticket;
  interruption: AbortController;
}

interface Rules<Ticket> {
  /** The lowest goes first. */
  rank: (ticket: Ticket) => number;
  /** Whether it may interrupt work that isn't. */
  isUrgent: (ticket: Ticket) => boolean;
  mayStart: () => boolean;
}

/** Runs work one at a time. Work that is interrupted starts over when its turn comes again. */
export class Turns<Ticket> {
  private present: Turn<Ticket> | null = null;
  private readonly waiting: (Turn<Ticket> & { begin: () => void })[] = [];

  constructor(private readonly rules: Rules<Ticket>) {}

  async take(
    ticket: Ticket,
    signal: AbortSignal,
    work: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const interruption = new AbortController();
    signal.addEventListener('abort', () => interruption.abort());
    await new Promise<void>(begin => {
      this.waiting.push({ ticket, interruption, begin });
      this.advance();
    });
    try {
      if (interruption.signal.aborted) throw cancelledError();
      return await work(interruption.signal);
    } catch (error) {
      if (signal.aborted || !interruption.signal.aborted) throw error;
    } finally {
      this.present = null;
      this.advance();
    }
    return this.take(ticket, signal, work);
  }

  advance() {
    const { rank, isUrgent, mayStart } = this.rules;
    this.waiting.sort((a, b) => rank(a.ticket) - rank(b.ticket));
    const [next] = this.waiting;
    if (!next || !mayStart()) return;

    const { present } = this;
    if (!present) {
      this.waiting.shift();
      this.present = next;
      next.begin();
    } else if (isUrgent(next.ticket) && !isUrgent(present.ticket)) {
      present.interruption.abort();
    }
  }
}
