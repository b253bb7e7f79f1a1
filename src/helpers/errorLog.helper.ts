import type { Timestamp } from '../types/primitive.type';
import type { Clock } from '../types/services.type';

const MAX_ENTRY_COUNT = 20;
const MAX_MESSAGE_LENGTH = 2000;

export interface ErrorLogEntry {
  timestamp: Timestamp;
  /** The error's message, then those of its causes. */
  messages: string[];
}

function listMessages(error: unknown): string[] {
  const message = String(error).slice(0, MAX_MESSAGE_LENGTH);
  return error instanceof Error && error.cause !== undefined
    ? [message, ...listMessages(error.cause)]
    : [message];
}

/** The latest errors of this process. They leave memory only in the raw export. */
export class ErrorLog {
  private readonly clock: Clock;
  private entries: ErrorLogEntry[] = [];
  private lastError: unknown;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** An error that propagates through several callers is recorded once. */
  readonly recordError = (error: unknown): undefined => {
    if (error !== this.lastError) {
      this.lastError = error;
      const entry = {
        timestamp: this.clock.getTimestamp(),
        messages: listMessages(error),
      };
      this.entries = [...this.entries, entry].slice(-MAX_ENTRY_COUNT);
    }
  };

  listEntries(): readonly ErrorLogEntry[] {
    return this.entries;
  }
}
