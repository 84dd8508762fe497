import type { ShotText } from '../../dev/browser/shotKeys';

/** The keypad entries of acceptance check 6. The panel offers every name but the last To. */
export const SQUARE_LOOP_TEXT: ShotText[] = [
  { length: 10, azimuth: 0, inclination: 0 },
  { length: 10, azimuth: 90, inclination: 0 },
  { length: 10, azimuth: 180, inclination: 0 },
  { to: 'A0', length: 9, azimuth: 270, inclination: 0 },
];
