import { useEffect, useRef, useState } from 'react';

import type { ExportFile } from '../../device/fileExporter';
import { useDevice } from '../../hook/useDevice';

export type Destination = 'share' | 'save';
export type ExportStep = 'building' | 'sharing' | 'saving';

export interface ExportJob {
  buildFile(): ExportFile | Promise<ExportFile>;
  /** Called once the file has been saved, or the share sheet has closed. */
  onDelivered?(): void;
}

export type ExportResult = { kind: 'saved' | 'unavailable'; fileName: string } | { kind: 'failed' };

export interface FileExport {
  /** Null while no export is under way. */
  step: ExportStep | null;
  /** What the user has yet to be told. */
  result: ExportResult | null;
  start(job: ExportJob, destination: Destination): Promise<void>;
  dismissResult(): void;
}

/** Lets the screen show the progress before a writer occupies the JavaScript thread. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Builds a file and shares or saves it, one export at a time. */
export function useFileExport(): FileExport {
  const { fileExporter } = useDevice();
  const [step, setStep] = useState<ExportStep | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);
  // State would admit a second tap that lands before the next render.
  const isRunning = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runJob(job: ExportJob, destination: Destination): Promise<ExportResult | null> {
    setStep('building');
    await waitForPaint();
    const file = await job.buildFile();
    setStep(destination === 'share' ? 'sharing' : 'saving');
    await waitForPaint();
    if (!isMounted.current) return null;

    const outcome = await (destination === 'share'
      ? fileExporter.shareFile(file)
      : fileExporter.saveFile(file));
    if (outcome === 'opened' || outcome === 'saved') job.onDelivered?.();
    // The share sheet does not report whether the file was sent, so nothing is announced.
    return outcome === 'saved' || outcome === 'unavailable'
      ? { kind: outcome, fileName: file.name }
      : null;
  }

  async function start(job: ExportJob, destination: Destination): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setResult(await runJob(job, destination).catch(() => ({ kind: 'failed' }) as const));
    setStep(null);
    isRunning.current = false;
  }

  return { step, result, start, dismissResult: () => setResult(null) };
}
