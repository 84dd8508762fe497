import { type ResolvedReadings, resolveReadings } from '../survey/backsights';
import type { BacksightTolerances, Shot, Survey, SurveyInfo } from '../survey/types';

export const FORMAT_VERSION = 1;

// Each writer lists its keys, so that equal surveys give equal text however they were built.

function writeInfo(info: SurveyInfo): string {
  return JSON.stringify({
    id: info.id,
    name: info.name,
    caveName: info.caveName,
    date: info.date,
    team: info.team,
    instruments: info.instruments,
    declination: info.declination,
    lengthUnit: info.lengthUnit,
    angleUnit: info.angleUnit,
    notes: info.notes,
    createdAt: info.createdAt,
    updatedAt: info.updatedAt,
  });
}

function writeShot(shot: Shot, { status, warning }: ResolvedReadings): string {
  return JSON.stringify({
    id: shot.id,
    fromName: shot.fromName,
    toName: shot.toName,
    length: shot.length,
    azimuth: shot.azimuth,
    inclination: shot.inclination,
    backAzimuth: shot.backAzimuth,
    backInclination: shot.backInclination,
    extend: shot.extend,
    order: shot.order,
    status,
    warning,
    createdAt: shot.createdAt,
  });
}

/** Writes one record on each line, which keeps a large file readable and easy to compare. */
function writeList(lines: readonly string[]): string {
  return lines.length === 0 ? '[]' : `[\n${lines.join(',\n')}\n]`;
}

/** Returns the text of a transfer file. `tolerances` decide each shot's `status` and `warning`. */
export function writeTransferFile(survey: Survey, tolerances: BacksightTolerances): string {
  const shots = survey.shots.map((shot) =>
    writeShot(shot, resolveReadings(shot, survey.info.angleUnit, tolerances)),
  );
  const sketchLines = survey.sketchLines.map(
    ({ id, view, type, anchorStation, lastAnchor, points, closed }) =>
      JSON.stringify({ id, view, type, anchorStation, lastAnchor, points, closed }),
  );
  const sketchPoints = survey.sketchPoints.map(
    ({ id, view, kind, anchorStation, lastAnchor, dx, dy }) =>
      JSON.stringify({ id, view, kind, anchorStation, lastAnchor, dx, dy }),
  );
  return `{
"formatVersion": ${FORMAT_VERSION},
"survey": ${writeInfo(survey.info)},
"shots": ${writeList(shots)},
"sketchLines": ${writeList(sketchLines)},
"sketchPoints": ${writeList(sketchPoints)}
}
`;
}
