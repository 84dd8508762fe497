import type { LengthUnit } from '../survey/types';
import { METRES_PER_UNIT } from '../survey/units';
import { PathBuilder } from './pathBuilder';
import { type Frame, getFrameBounds } from './viewport';

export interface ScaleBar {
  /** A round distance in the survey's unit. */
  length: number;
  widthPoints: number;
}

/** Returns the largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const multiple = [5, 2].find((candidate) => candidate * magnitude <= value) ?? 1;
  return multiple * magnitude;
}

/** Returns the longest round distance that spans at most `maxWidthPoints` at `scale`. */
export function getScaleBar(scale: number, lengthUnit: LengthUnit, maxWidthPoints = 80): ScaleBar {
  const pointsPerUnit = scale * METRES_PER_UNIT[lengthUnit];
  const length = roundDownToStep(maxWidthPoints / pointsPerUnit);
  return { length, widthPoints: length * pointsPerUnit };
}

/** Builds a grid whose squares are as wide as the scale bar. */
export function buildGridPath(frame: Frame, lengthUnit: LengthUnit): string {
  const stepMetres = getScaleBar(frame.scale, lengthUnit).widthPoints / frame.scale;
  const { minX, minY, maxX, maxY } = getFrameBounds(frame);
  const path = new PathBuilder(frame);
  for (let x = Math.ceil(minX / stepMetres) * stepMetres; x <= maxX; x += stepMetres) {
    path.addSegment({ x, y: minY }, { x, y: maxY });
  }
  for (let y = Math.ceil(minY / stepMetres) * stepMetres; y <= maxY; y += stepMetres) {
    path.addSegment({ x: minX, y }, { x: maxX, y });
  }
  return path.build();
}
