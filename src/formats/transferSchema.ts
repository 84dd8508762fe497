import { z } from 'zod';

import { MAX_DECLINATION_DEGREES, MAX_SKETCH_OFFSET_METRES } from '../survey/validation';

/** Far below the largest safe integer, so that the orders of later shots stay distinct. */
const MAX_ORDER = 1e12;

// Each message completes a sentence that starts with the field's name.

const text = z.string({ error: 'must be text' });
const number = z.number({ error: 'must be a number' });
const rowId = text.min(1, { error: 'must not be empty' });
const timestamp = z.iso.datetime({ offset: true, error: 'must be an ISO date and time' });
// A shot's time is only carried along, and the exact pattern would double the time to read a shot.
const shotTimestamp = text.refine((time) => !Number.isNaN(Date.parse(time)), {
  error: 'must be an ISO date and time',
});

function createChoice<const Values extends readonly string[]>(
  values: Values,
): z.ZodEnum<z.util.ToEnum<Values[number]>> {
  return z.enum(values, { error: `must be one of ${values.join(', ')}` });
}

function createList(): z.ZodType<unknown[]> {
  return z.custom<unknown[]>(Array.isArray, { error: 'must be a list' });
}

function createRecord<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.compile(z.object(shape, { error: 'is missing or is not a record' }));
}

/** The id is a database key and an object key, so it must be plain text and not a built-in name. */
const surveyId = text.refine((id) => /^[ -~]{1,100}$/.test(id) && !(id in Object.prototype), {
  error: 'must be a UUID',
});

/** The lists are parsed one record at a time, so that the first bad record ends the work. */
export const fileSchema = createRecord({
  shots: createList(),
  sketchLines: createList(),
  sketchPoints: createList(),
});

export const infoSchema = createRecord({
  id: surveyId,
  name: text.regex(/\S/, { error: 'must not be empty' }),
  caveName: text.nullish(),
  date: z.iso.date({ error: 'must be a date such as 2027-01-09' }),
  team: z.custom<string[]>(
    (team) => Array.isArray(team) && team.every((member) => typeof member === 'string'),
    { error: 'must be a list of names' },
  ),
  instruments: text.nullish(),
  declination: number.refine((degrees) => Math.abs(degrees) <= MAX_DECLINATION_DEGREES, {
    error: `must be from −${MAX_DECLINATION_DEGREES} to ${MAX_DECLINATION_DEGREES}`,
  }),
  lengthUnit: createChoice(['m', 'ft']),
  angleUnit: createChoice(['deg', 'grad']),
  notes: text.nullish(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const shotSchema = createRecord({
  id: rowId,
  fromName: text,
  toName: text.nullish(),
  length: number,
  azimuth: number,
  inclination: number,
  backAzimuth: number.nullish(),
  backInclination: number.nullish(),
  extend: createChoice(['left', 'right', 'vertical']).nullish(),
  order: number.refine((order) => Number.isInteger(order) && Math.abs(order) <= MAX_ORDER, {
    error: 'must be a whole number',
  }),
  createdAt: shotTimestamp,
});

export function isOffsetValue(value: unknown): value is number {
  return typeof value === 'number' && Math.abs(value) <= MAX_SKETCH_OFFSET_METRES;
}

const offsetValue = z.custom<number>(isOffsetValue, {
  error: 'must be a number of metres within 1,000 km',
});

const anchoredShape = {
  id: rowId,
  view: createChoice(['plan', 'elevation']),
  anchorStation: text.nullish(),
  lastAnchor: createRecord({
    x: number,
    y: number,
    extendSign: z.literal([1, -1], { error: 'must be 1 or -1' }),
  }).nullish(),
};

export const sketchLineSchema = createRecord({
  ...anchoredShape,
  type: createChoice(['wall', 'generic']),
  points: createList(),
  closed: z.boolean({ error: 'must be true or false' }),
});

export const sketchPointSchema = createRecord({
  ...anchoredShape,
  kind: createChoice(['boulder', 'water', 'pitch', 'entrance']),
  dx: offsetValue,
  dy: offsetValue,
});
