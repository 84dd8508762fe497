import type { Scene } from '../../drawing/scene';

export interface PrintColors {
  paper: string;
  ink: string;
  centerline: string;
  splay: string;
  water: string;
}

export const LIGHT_PRINT_COLORS: PrintColors = {
  paper: '#FFFFFF',
  ink: '#111111',
  centerline: '#116B43',
  splay: '#A9B3BA',
  water: '#1A6E9C',
};

export const DARK_PRINT_COLORS: PrintColors = {
  paper: '#000000',
  ink: '#FFFFFF',
  centerline: '#36B97C',
  splay: '#56666F',
  water: '#4FB6EE',
};

export type StrokeName = Exclude<keyof Scene['paths'], 'grid'>;

/** The colour and the width in points of each path of a scene, in painting order. */
export const PRINT_STROKES: Record<StrokeName, { color: keyof PrintColors; width: number }> = {
  splays: { color: 'splay', width: 0.6 },
  genericLines: { color: 'ink', width: 0.9 },
  walls: { color: 'ink', width: 2 },
  symbols: { color: 'ink', width: 1.2 },
  water: { color: 'water', width: 1.2 },
  centerline: { color: 'centerline', width: 1.2 },
  closingLegs: { color: 'centerline', width: 1.2 },
  stations: { color: 'centerline', width: 4.5 },
};

export const LEGEND_STROKE_WIDTH = 1.2;
