import type { MapView } from '../survey/types';

export type ExportFormat = 'transfer' | 'png' | 'svg' | 'csv' | 'therion';

/** At four bytes a code point, the name stays within a file system's 255 bytes. */
const MAX_STEM_LENGTH = 50;

export const MIME_TYPES: Record<ExportFormat, string> = {
  transfer: 'application/json',
  png: 'image/png',
  svg: 'image/svg+xml',
  csv: 'text/csv',
  // Android would append ".txt" to a file of type text/plain.
  therion: 'application/octet-stream',
};

/** Joins the words of `text` with hyphens, in lower case. Letters of any script are kept. */
export function createSlug(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['survey'];
  return Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('').replace(/-$/, '');
}

/** For example "upper-series.survey.json" or "upper-series-plan.svg". */
export function getExportFileName(surveyName: string, format: ExportFormat, view: MapView): string {
  const suffixes: Record<ExportFormat, string> = {
    transfer: '.survey.json',
    png: `-${view}.png`,
    svg: `-${view}.svg`,
    csv: '.csv',
    therion: '.th',
  };
  return createSlug(surveyName) + suffixes[format];
}
