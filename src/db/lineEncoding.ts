import type { Offset, SketchLine } from '../survey/types';

/** Whole millimetres as a number, or the metres as text if they are not whole millimetres. */
type StoredCoordinate = number | string;

/**
 * A line as it is stored: `points` is flattened to dx, dy, dx, dy. The editor rounds nodes to the
 * millimetre, and a list of integers parses several times faster than objects of fractions.
 */
export interface StoredLine extends Omit<SketchLine, 'points'> {
  points: StoredCoordinate[];
}

function encodeCoordinate(metres: number): StoredCoordinate {
  const millimetres = Math.round(metres * 1000);
  return millimetres / 1000 === metres ? millimetres : String(metres);
}

export function encodeLine(line: SketchLine): StoredLine {
  const points: StoredCoordinate[] = [];
  for (const { dx, dy } of line.points) points.push(encodeCoordinate(dx), encodeCoordinate(dy));
  return { ...line, points };
}

export function decodeLine(stored: StoredLine): SketchLine {
  const coordinates = stored.points;
  const points = new Array<Offset>(coordinates.length / 2);
  for (let index = 0; index < points.length; index++) {
    const dx = coordinates[2 * index];
    const dy = coordinates[2 * index + 1];
    points[index] = {
      dx: typeof dx === 'number' ? dx / 1000 : Number(dx),
      dy: typeof dy === 'number' ? dy / 1000 : Number(dy),
    };
  }
  return { ...stored, points };
}
