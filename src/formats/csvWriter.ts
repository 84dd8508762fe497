import type { Shot, Survey } from '../survey/types';
import { formatDecimal } from './text';

const HEADER = 'from,to,length,azimuth,inclination,backAzimuth,backInclination';

function formatName(name: string | null): string {
  if (name === null) return '';
  // A spreadsheet evaluates a cell that starts with one of these characters.
  const text = /^[=+\-@]/.test(name) ? `'${name}` : name;
  return /[",\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

function formatReading(reading: number | undefined): string {
  return reading === undefined ? '' : formatDecimal(reading);
}

function formatRow(shot: Shot): string {
  const { fromName, toName, length, azimuth, inclination, backAzimuth, backInclination } = shot;
  const readings = [length, azimuth, inclination, backAzimuth, backInclination].map(formatReading);
  return `${formatName(fromName)},${formatName(toName)},${readings.join(',')}\r\n`;
}

/** Writes RFC 4180 text: a header, then each shot's readings as entered. */
export function writeCsv({ shots }: Survey): string {
  return `${HEADER}\r\n${shots.map(formatRow).join('')}`;
}
