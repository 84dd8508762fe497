export type LengthUnit = 'm' | 'ft';
export type AngleUnit = 'deg' | 'grad';
export type MapView = 'plan' | 'elevation';
export type ExtendDirection = 'left' | 'right' | 'vertical';
export type SketchLineType = 'wall' | 'generic';
export type SketchPointKind = 'boulder' | 'water' | 'pitch' | 'entrance';
export type NightMode = 'off' | 'dark' | 'red';

/** Metres: east and north in plan, right and up in elevation. */
export interface Point {
  x: number;
  y: number;
}

/** Metres east, north and up. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface Units {
  lengthUnit: LengthUnit;
  angleUnit: AngleUnit;
}

/** The part of a survey's information that the user edits. */
export interface SurveyDetails extends Units {
  name: string;
  caveName?: string;
  /** Calendar date as `yyyy-MM-dd`, with no time zone. */
  date: string;
  team: readonly string[];
  instruments?: string;
  /** Degrees, east positive, whatever the angle unit. */
  declination: number;
  notes?: string;
}

export interface SurveyInfo extends SurveyDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** A stored record. Both fields are unique within one collection of one survey. */
export interface Row {
  id: string;
  order: number;
}

/** Instrument readings as entered, in the survey's units. */
export interface Readings {
  length: number;
  azimuth: number;
  inclination: number;
  backAzimuth?: number;
  backInclination?: number;
}

/** The part of a shot that the user types. `toName` is null for a splay. */
export interface ShotValues extends Readings {
  fromName: string;
  toName: string | null;
}

/** The spec's `status` and `warning` are derived by `resolveReadings`, and never stored. */
export interface Shot extends Row, ShotValues {
  extend?: ExtendDirection;
  createdAt: string;
}

/** Metres from the anchor station, or from the origin when the element has no anchor. */
export interface Offset {
  dx: number;
  dy: number;
}

export interface AnchoredRow extends Row {
  view: MapView;
  anchorStation: string | null;
  /** How the anchor was last drawn; see `Station`. Present only while it is disconnected. */
  lastAnchor?: Point & { extendSign: 1 | -1 };
}

export interface SketchLine extends AnchoredRow {
  type: SketchLineType;
  points: readonly Offset[];
  closed: boolean;
}

export interface SketchPoint extends AnchoredRow, Offset {
  kind: SketchPointKind;
}

/** One whole survey. It is immutable, and each collection is sorted by `order`. */
export interface Survey {
  info: SurveyInfo;
  shots: readonly Shot[];
  sketchLines: readonly SketchLine[];
  sketchPoints: readonly SketchPoint[];
}

/** Largest accepted difference between a forward and a back reading, in degrees. */
export interface BacksightTolerances {
  azTol: number;
  incTol: number;
}

export interface Settings extends BacksightTolerances {
  nightMode: NightMode;
  closureTolPct: number;
  defaultLengthUnit: LengthUnit;
  defaultAngleUnit: AngleUnit;
}
