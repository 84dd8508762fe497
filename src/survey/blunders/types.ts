import type { Closure } from '../loops';
import type { Leg } from '../networkTypes';
import type { Shot, Vector } from '../types';

export type ReadingField = 'length' | 'azimuth' | 'inclination';

/** A new value for one forward reading, in the survey's units. `kind` names the presumed mistake. */
export interface ReadingCorrection {
  kind:
    | 'compassEnd'
    | 'inclinationSign'
    | 'swappedDigits'
    | 'decimalPoint'
    | 'backsightIsRight'
    | 'wrongReading';
  field: ReadingField;
  value: number;
}

/** From and To are exchanged, and the readings are kept. */
export interface DirectionCorrection {
  kind: 'backwards';
}

/** One end of the shot moves to another existing station. */
export interface TieCorrection {
  kind: 'wrongTie';
  field: 'fromName' | 'toName';
  stationName: string;
}

export type Correction = ReadingCorrection | DirectionCorrection | TieCorrection;

export interface Suspect {
  shot: Shot;
  correction: Correction;
  /** Above 1 if `shot` has repeats that need the same correction. */
  correctedShotCount: number;
  /** The loop's closure after the correction. */
  closure: Closure;
}

/** A leg as one loop traverses it. */
export interface LoopLeg {
  leg: Leg;
  /** 1 if the loop runs from `leg.from` to `leg.to`, and -1 otherwise. */
  direction: number;
}

/** A suspect with the data that ranks it. */
export interface Candidate extends Suspect {
  leg: Leg;
  /** What the correction adds to the displacement from `leg.from` to `leg.to`, in metres. */
  legOffset: Vector;
  /** Number of equally likely corrections of this kind, of which this is one. */
  alternativeCount: number;
}
