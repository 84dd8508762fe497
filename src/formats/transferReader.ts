import type { Survey } from '../survey/types';
import { InvalidRecordError, readSurveyRecords } from './transferRecords';
import { FORMAT_VERSION } from './transferWriter';

const MAX_TRANSFER_FILE_BYTES = 50_000_000;
export const INVALID_FILE_MESSAGE = 'Not a valid survey file';
export const NEWER_FILE_MESSAGE = 'File is from a newer version';

export interface TransferRefusal {
  isValid: false;
  message: typeof INVALID_FILE_MESSAGE | typeof NEWER_FILE_MESSAGE;
  /** A second line for the user, for example "Shot 14: inclination must be from −90 to 90". */
  cause: string;
}

export type TransferResult = { isValid: true; survey: Survey } | TransferRefusal;

export function refuseFile(cause: string): TransferRefusal {
  return { isValid: false, message: INVALID_FILE_MESSAGE, cause };
}

/** Call this before reading a file's bytes. */
export function checkTransferFileSize(sizeBytes: number): TransferRefusal | null {
  return sizeBytes > MAX_TRANSFER_FILE_BYTES ? refuseFile('The file is larger than 50 MB') : null;
}

export function readTransferFile(bytes: Uint8Array): TransferResult {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseFile('The file is not UTF-8 text');
  }
  return parseTransferText(text);
}

export function parseTransferText(text: string): TransferResult {
  let file: Record<string, unknown> | null;
  try {
    file = JSON.parse(text);
  } catch {
    return refuseFile(
      text.trim() === '' ? 'The file is empty' : 'The file is not JSON, or is incomplete',
    );
  }

  if (file?.formatVersion === undefined) return refuseFile('The file has no formatVersion');
  if (file.formatVersion !== FORMAT_VERSION) {
    return { isValid: false, message: NEWER_FILE_MESSAGE, cause: 'Update Karstline to open it' };
  }
  try {
    return { isValid: true, survey: readSurveyRecords(file) };
  } catch (error) {
    if (error instanceof InvalidRecordError) return refuseFile(error.message);
    throw error;
  }
}
