import type { Point } from '../survey/types';
import { buildCurve } from './curve';
import type { Viewport } from './viewport';

/**
 * Path coordinates are integers in tenths of a screen point: integers print several times faster
 * than fractions. Draw a path under `PATH_TRANSFORM`, with widths multiplied by this number.
 */
export const PATH_UNITS_PER_POINT = 10;
export const PATH_TRANSFORM = `scale(${1 / PATH_UNITS_PER_POINT})`;

/** Builds SVG path data from map coordinates in metres. The screen and the exports share it. */
export class PathBuilder {
  private data = '';
  private readonly left: number;
  private readonly top: number;
  private readonly unitsPerMetre: number;

  constructor({ left, top, scale }: Viewport) {
    this.left = left;
    this.top = top;
    this.unitsPerMetre = scale * PATH_UNITS_PER_POINT;
  }

  private append(command: string, x: number, y: number): void {
    const pathX = Math.round((x - this.left) * this.unitsPerMetre);
    const pathY = Math.round((this.top - y) * this.unitsPerMetre);
    this.data += `${command}${pathX} ${pathY}`;
  }

  moveTo(x: number, y: number): void {
    this.append('M', x, y);
  }

  lineTo(x: number, y: number): void {
    this.append('L', x, y);
  }

  close(): void {
    this.data += 'Z';
  }

  addSegment(start: Point, end: Point): void {
    this.moveTo(start.x, start.y);
    this.lineTo(end.x, end.y);
  }

  /** Adds a segment so short that a round line cap draws it as a dot. */
  addDot({ x, y }: Point): void {
    this.moveTo(x, y);
    this.data += 'h1';
  }

  addPolyline(points: readonly Point[], isClosed = false): void {
    points.forEach(({ x, y }, index) => this.append(index === 0 ? 'M' : 'L', x, y));
    if (isClosed) this.close();
  }

  /** Adds the smooth curve through `nodes`; see `buildCurve`. */
  addCurve(nodes: readonly Point[], isClosed: boolean): void {
    this.moveTo(nodes[0].x, nodes[0].y);
    for (const { control1, control2, end } of buildCurve(nodes, isClosed)) {
      this.append('C', control1.x, control1.y);
      this.append(' ', control2.x, control2.y);
      this.append(' ', end.x, end.y);
    }
    if (isClosed) this.close();
  }

  build(): string {
    return this.data;
  }
}
