import type { SurveyRepository } from './repository';

export interface Write {
  /** The survey that the write belongs to; null for settings. */
  surveyId: string | null;
  run(repository: SurveyRepository): Promise<void>;
}

export type SaveOutcome = 'saved' | 'failed';

/**
 * Runs writes in order. A failed write holds back the later ones of its own survey until a flush
 * succeeds. Other surveys go ahead, so that deleting one can free the space that a write needs.
 */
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
    } catch {
      return 'failed';
    }
    const blockedSurveyIds = new Set<Write['surveyId']>();
    for (const write of pendingWrites) {
      if (blockedSurveyIds.has(write.surveyId)) continue;
      try {
        await write.run(repository);
        pendingWrites.delete(write);
      } catch {
        blockedSurveyIds.add(write.surveyId);
      }
    }
    return blockedSurveyIds.size > 0 ? 'failed' : 'saved';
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
