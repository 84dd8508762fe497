import { useRef, useState } from 'react';

import type { SurveyListing } from '../../db/repository';
import type { PickedFile } from '../../device/filePicker';
import {
  checkTransferFileSize,
  readTransferFile,
  refuseFile,
  type TransferRefusal,
  type TransferResult,
} from '../../formats/transferReader';
import { useDevice } from '../../hook/useDevice';
import { useAppStore } from '../../hook/useStore';
import { flushWrites } from '../../redux/storageThunks';
import { importSurvey, importSurveyAsCopy } from '../../redux/surveyThunks';
import type { Survey } from '../../survey/types';

/** A smaller file is imported before a progress dialog could finish fading in. */
const MIN_PROGRESS_FILE_BYTES = 250_000;
/** Lets a progress step be painted before its work blocks the JavaScript thread. */
const PAINT_DELAY_MS = 50;

export type ImportStep = 'reading' | 'checking' | 'saving';

export type ImportState =
  | { status: 'working'; step: ImportStep }
  | { status: 'refused'; refusal: TransferRefusal }
  | { status: 'conflict'; survey: Survey; existing: SurveyListing };

export interface ImportFlow {
  /** Null when there is nothing to show. */
  state: ImportState | null;
  start(): void;
  /** Stores `survey` in place of any survey with its id, or as a copy under a new id. */
  storeSurvey(survey: Survey, mode: 'replace' | 'copy'): void;
  dismiss(): void;
}

/** Runs an import, from the file picker to the stored survey, whose id `onImported` receives. */
export function useImport(onImported: (surveyId: string) => void): ImportFlow {
  const store = useAppStore();
  const { filePicker } = useDevice();
  const [state, setState] = useState<ImportState | null>(null);
  const isLargeFileRef = useRef(false);
  const isBusyRef = useRef(false);

  /** Ignores a second tap: the picker rejects overlapping calls, and Keep both would copy twice. */
  function runExclusively(task: () => Promise<void>): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    void task().finally(() => {
      isBusyRef.current = false;
    });
  }

  async function showStep(step: ImportStep): Promise<void> {
    if (!isLargeFileRef.current) return;
    setState({ status: 'working', step });
    await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
  }

  async function readFile(file: PickedFile): Promise<TransferResult> {
    const refusal = checkTransferFileSize(file.sizeBytes);
    if (refusal) return refusal;
    isLargeFileRef.current = file.sizeBytes >= MIN_PROGRESS_FILE_BYTES;
    await showStep('reading');
    const bytes = await file.readBytes();
    await showStep('checking');
    return readTransferFile(bytes);
  }

  /** Resolves to null if the user cancels. */
  async function pickAndReadFile(): Promise<TransferResult | null> {
    try {
      const file = await filePicker.pickFile();
      return file && (await readFile(file).finally(file.discard));
    } catch {
      return refuseFile('The file could not be read');
    }
  }

  async function saveSurvey(survey: Survey, mode: 'replace' | 'copy'): Promise<void> {
    await showStep('saving');
    let surveyId = survey.info.id;
    if (mode === 'copy') surveyId = store.dispatch(importSurveyAsCopy(survey));
    else store.dispatch(importSurvey(survey));
    // After a failed write the survey stays in memory, and the save banner offers the retry.
    await store.dispatch(flushWrites());
    setState(null);
    onImported(surveyId);
  }

  async function importFile(): Promise<void> {
    const result = await pickAndReadFile();
    if (!result) return;
    if (!result.isValid) {
      setState({ status: 'refused', refusal: result });
      return;
    }
    const existing = store.getState().listings[result.survey.info.id];
    if (existing) setState({ status: 'conflict', survey: result.survey, existing });
    else await saveSurvey(result.survey, 'replace');
  }

  return {
    state,
    start: () => runExclusively(importFile),
    storeSurvey: (survey, mode) => runExclusively(() => saveSurvey(survey, mode)),
    dismiss() {
      if (!isBusyRef.current) setState(null);
    },
  };
}
