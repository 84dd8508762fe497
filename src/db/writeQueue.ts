import type { SurveyRepository } from './repository';

export interface Write {
  /** The survey that the write belongs to; null for settings. */
  surveyId: string | null;
  run(repository: SurveyRepository): Promise<void>;
}

export type SaveOutcome = 'saved' | 'failed';

/** Runs writes in order. A failed write stays at the head until a later flush succeeds. */
export interface WriteQueue {
  /** Appends `write` and starts a flush. */
  enqueue(write: Write): void;
  /** Writes everything that is pending. Never rejects. */
  flush(): Promise<SaveOutcome>;
  discardWrites(surveyId: string): void;
  hasPendingWrites(surveyId: string): boolean;
}

export function createWriteQueue(
  repository: SurveyRepository,
  onFlushed: (outcome: SaveOutcome) => void,
): WriteQueue {
  // A Set iterates in insertion order, and sees additions and deletions made during the iteration.
  const pendingWrites = new Set<Write>();
  let lastFlush: Promise<SaveOutcome> = Promise.resolve('saved');

  async function runPendingWrites(previousOutcome: SaveOutcome): Promise<SaveOutcome> {
    try {
      // A failure can mean that the native handle is lost, so a retry starts on a new connection.
      if (previousOutcome === 'failed') await repository.open();
      for (const write of pendingWrites) {
        await write.run(repository);
        pendingWrites.delete(write);
      }
      return 'saved';
    } catch {
      return 'failed';
    }
  }

  function flush(): Promise<SaveOutcome> {
    lastFlush = lastFlush.then(runPendingWrites);
    void lastFlush.then(onFlushed);
    return lastFlush;
  }

  return {
    flush,
    enqueue(write) {
      pendingWrites.add(write);
      void flush();
    },
    discardWrites(surveyId) {
      for (const write of pendingWrites) {
        if (write.surveyId === surveyId) pendingWrites.delete(write);
      }
    },
    hasPendingWrites: (surveyId) =>
      Array.from(pendingWrites).some((write) => write.surveyId === surveyId),
  };
}
