import { mapOffsets, updateSketch } from './anchoring';
import { hasOmittedAzimuth } from './backsights';
import { type SurveyChange, updateRows } from './change';
import type { Offset, Shot, Survey, SurveyDetails, SurveyInfo, Units } from './types';
import { convertLength, convertReadings, RADIANS_PER_DEGREE } from './units';
import { getFirstError, validateShot } from './validation';

/** `convert` keeps the cave and changes the numbers; `keepNumbers` does the opposite. */
export type UnitChangeMode = 'convert' | 'keepNumbers';

export function areUnitsEqual(first: Units, second: Units): boolean {
  return first.lengthUnit === second.lengthUnit && first.angleUnit === second.angleUnit;
}

/** Returns whether every reading of `survey`, unconverted, is valid in `units`. */
export function canKeepNumbers(survey: Survey, units: Units): boolean {
  const { angleUnit } = survey.info;
  // 90 grads is not vertical, so such a shot would need the azimuth that was never read.
  const needsAzimuth = (shot: Shot): boolean =>
    units.angleUnit !== angleUnit && hasOmittedAzimuth(shot, angleUnit);
  return survey.shots.every(
    (shot) => !needsAzimuth(shot) && getFirstError(validateShot(shot, units)) === undefined,
  );
}

/** Rotates clockwise, as an increase of the declination rotates the centerline. */
function transformOffset({ dx, dy }: Offset, scale: number, radians: number): Offset {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return { dx: scale * (dx * cosine + dy * sine) + 0, dy: scale * (dy * cosine - dx * sine) + 0 };
}

/**
 * Replaces the survey's details. Where that rotates the centerline (declination) or scales it
 * (a new length unit with the same numbers), the sketch turns and scales with it.
 */
export function planEditInfo(
  survey: Survey,
  details: SurveyDetails,
  unitChangeMode: UnitChangeMode,
): SurveyChange {
  const before = survey.info;
  const { id, createdAt, updatedAt } = before;
  const after: SurveyInfo = { ...details, id, createdAt, updatedAt };
  const hasNewUnits = !areUnitsEqual(before, after);
  const change: SurveyChange = {
    label: hasNewUnits ? 'change units' : 'edit survey info',
    info: { before, after },
  };

  if (hasNewUnits && unitChangeMode === 'convert') {
    change.shots = updateRows(survey.shots, (shot) => convertReadings(shot, before, after));
  }

  const scale =
    unitChangeMode === 'keepNumbers' ? convertLength(1, after.lengthUnit, before.lengthUnit) : 1;
  const planRadians = (after.declination - before.declination) * RADIANS_PER_DEGREE;
  const sketchChange = updateSketch(survey, (element) => {
    const radians = element.view === 'plan' ? planRadians : 0;
    if (scale === 1 && radians === 0) return element;
    const moved = mapOffsets(element, (offset) => transformOffset(offset, scale, radians));
    if (!element.lastAnchor) return moved;
    const { x, y } = element.lastAnchor;
    const { dx, dy } = transformOffset({ dx: x, dy: y }, scale, radians);
    return { ...moved, lastAnchor: { ...element.lastAnchor, x: dx, y: dy } };
  });
  return { ...change, ...sketchChange };
}
