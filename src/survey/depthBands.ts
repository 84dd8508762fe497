import type { Network } from './networkTypes';
import { measureRange } from './statistics';
import { convertLength } from './units';

/** Heights are measured from the first station, up positive. All values are in the survey's unit. */
export interface DepthBand {
  top: number;
  bottom: number;
  passageLength: number;
}

const MAX_BAND_COUNT = 10;

/** Returns the smallest of 1, 2, 5, 10, 20 and so on whose multiples give few enough bands. */
function chooseBandHeight(highest: number, lowest: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const bandHeight = [magnitude, 2 * magnitude, 5 * magnitude].find(
      (height) => Math.ceil(highest / height) - Math.floor(lowest / height) <= MAX_BAND_COUNT,
    );
    if (bandHeight !== undefined) return bandHeight;
  }
}

/** Returns empty bands from `highest` down. A level cave gets one band with no height. */
function createBands(highest: number, lowest: number): DepthBand[] {
  if (highest === lowest) return [{ top: 0, bottom: 0, passageLength: 0 }];
  const bandHeight = chooseBandHeight(highest, lowest);
  const bands: DepthBand[] = [];
  for (let top = Math.ceil(highest / bandHeight) * bandHeight; top > lowest; top -= bandHeight) {
    bands.push({ top, bottom: top - bandHeight, passageLength: 0 });
  }
  return bands;
}

function addLeg(bands: DepthBand[], top: number, bottom: number, length: number): void {
  if (top === bottom) {
    // A level leg on a boundary belongs to the band below it, if there is one.
    const band = bands.find((candidate) => candidate.bottom < top) ?? bands[bands.length - 1];
    band.passageLength += length;
    return;
  }
  for (const band of bands) {
    if (band.bottom >= top) continue;
    if (band.top <= bottom) break;
    const overlap = Math.min(top, band.top) - Math.max(bottom, band.bottom);
    band.passageLength += (length * overlap) / (top - bottom);
  }
}

/**
 * Returns the length of connected passage in each band of depth, from the top down. A leg is shared
 * between the bands that it crosses. The result is empty if no leg is connected.
 */
export function computeDepthBands(network: Network): DepthBand[] {
  const legs = network.legs.filter((leg) => leg.from.isConnected);
  if (legs.length === 0) return [];

  const unitsPerMetre = convertLength(1, 'm', network.options.lengthUnit);
  // Rounding to hundredths keeps floating-point noise from opening another band.
  const getHeight = (z: number): number => Math.round(z * unitsPerMetre * 100) / 100;
  const { min, max } = measureRange(network, 'z');
  const bands = createBands(getHeight(max), getHeight(min));
  for (const { from, to, lengthMetres } of legs) {
    const top = getHeight(Math.max(from.z, to.z));
    const bottom = getHeight(Math.min(from.z, to.z));
    addLeg(bands, top, bottom, lengthMetres * unitsPerMetre);
  }
  return bands;
}
