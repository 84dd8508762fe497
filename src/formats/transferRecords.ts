import type { z } from 'zod';

import type {
  AnchoredRow,
  Offset,
  Row,
  Shot,
  SketchLine,
  SketchPoint,
  Survey,
  SurveyInfo,
} from '../survey/types';
import { getFirstError, validateShot } from '../survey/validation';
import {
  fileSchema,
  infoSchema,
  isOffsetValue,
  shotSchema,
  sketchLineSchema,
  sketchPointSchema,
} from './transferSchema';

/** Its message tells the user which record is wrong, and why. */
export class InvalidRecordError extends Error {}

function parseRecord<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new InvalidRecordError(`${path.join('.') || 'it'} ${message}`);
}

/** Runs `read`, and starts the message of an `InvalidRecordError` with the record's name. */
function readNamed<Result>(getName: () => string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    throw new InvalidRecordError(`${getName()}: ${error.message}`);
  }
}

/** Reads each record of a list, numbered from 1 in messages. Ids must be unique. */
function readList<T extends Row>(
  recordName: string,
  values: readonly unknown[],
  readRow: (value: unknown, index: number) => T,
): T[] {
  const rows: T[] = [];
  const ids = new Set<string>();
  readNamed(
    () => `${recordName} ${rows.length + 1}`,
    () => {
      for (let index = 0; index < values.length; index++) {
        const row = readRow(values[index], index);
        if (ids.add(row.id).size === index) throw new InvalidRecordError('id is used twice');
        rows.push(row);
      }
    },
  );
  return rows;
}

function readInfo(value: unknown): SurveyInfo {
  const { caveName, instruments, notes, ...requiredFields } = parseRecord(infoSchema, value);
  const info: SurveyInfo = requiredFields;
  if (typeof caveName === 'string') info.caveName = caveName;
  if (typeof instruments === 'string') info.instruments = instruments;
  if (typeof notes === 'string') info.notes = notes;
  return info;
}

function readShot(value: unknown, info: SurveyInfo): Shot {
  const record = parseRecord(shotSchema, value);
  const shot: Shot = {
    id: record.id,
    fromName: record.fromName.trim(),
    toName: record.toName?.trim() ?? null,
    length: record.length,
    azimuth: record.azimuth,
    inclination: record.inclination,
    order: record.order,
    createdAt: record.createdAt,
  };
  if (typeof record.backAzimuth === 'number') shot.backAzimuth = record.backAzimuth;
  if (typeof record.backInclination === 'number') shot.backInclination = record.backInclination;
  if (record.extend) shot.extend = record.extend;

  const error = getFirstError(validateShot(shot, info));
  // "From" and "To" keep their capitals, as they are names of fields rather than words.
  if (error) throw new InvalidRecordError(error.replace(/^[LAIB]/, (first) => first.toLowerCase()));
  return shot;
}

function sortShots(shots: Shot[]): Shot[] {
  const isOutOfOrder = (shot: Shot, index: number, list: Shot[]): boolean =>
    index > 0 && shot.order <= list[index - 1].order;
  if (!shots.some(isOutOfOrder)) return shots;

  const sorted = shots.slice().sort((first, second) => first.order - second.order);
  const duplicate = sorted.find(isOutOfOrder);
  if (!duplicate) return sorted;
  throw new InvalidRecordError(`Shot ${shots.indexOf(duplicate) + 1}: order is used twice`);
}

/** Checks the nodes without a schema: one for each node would dominate the time of an import. */
function readOffsets(values: readonly unknown[]): Offset[] {
  const message = 'points must be two or more offsets (dx, dy) within 1,000 km';
  if (values.length < 2) throw new InvalidRecordError(message);
  const offsets = values.slice() as Offset[];
  for (let index = 0; index < offsets.length; index++) {
    const dx = offsets[index]?.dx;
    const dy = offsets[index]?.dy;
    if (!isOffsetValue(dx) || !isOffsetValue(dy)) throw new InvalidRecordError(message);
    // The copy leaves out any unknown keys.
    offsets[index] = { dx, dy };
  }
  return offsets;
}

function readAnchoredRow(
  record: z.infer<typeof sketchLineSchema> | z.infer<typeof sketchPointSchema>,
  order: number,
  stationNames: ReadonlySet<string | null>,
): AnchoredRow {
  const anchorStation = record.anchorStation?.trim() ?? null;
  if (anchorStation !== null && !stationNames.has(anchorStation)) {
    throw new InvalidRecordError(
      `anchor station ${anchorStation.slice(0, 40)} is not in the survey`,
    );
  }
  const row: AnchoredRow = { id: record.id, order, view: record.view, anchorStation };
  if (record.lastAnchor) row.lastAnchor = record.lastAnchor;
  return row;
}

/** Builds a survey from a parsed transfer file, or throws `InvalidRecordError`. */
export function readSurveyRecords(file: Record<string, unknown>): Survey {
  const info = readNamed(
    () => 'Survey',
    () => readInfo(file.survey),
  );
  const lists = readNamed(
    () => 'File',
    () => parseRecord(fileSchema, file),
  );

  const shots = sortShots(readList('Shot', lists.shots, (value) => readShot(value, info)));
  const stationNames = new Set<string | null>();
  shots.forEach((shot) => stationNames.add(shot.fromName).add(shot.toName));

  const sketchLines = readList('Sketch line', lists.sketchLines, (value, order): SketchLine => {
    const record = parseRecord(sketchLineSchema, value);
    const { type, closed } = record;
    const points = readOffsets(record.points);
    return Object.assign(readAnchoredRow(record, order, stationNames), { type, points, closed });
  });
  const sketchPoints = readList('Sketch point', lists.sketchPoints, (value, order): SketchPoint => {
    const record = parseRecord(sketchPointSchema, value);
    const { kind, dx, dy } = record;
    return Object.assign(readAnchoredRow(record, order, stationNames), { kind, dx, dy });
  });
  return { info, shots, sketchLines, sketchPoints };
}
