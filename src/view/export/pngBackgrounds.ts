import {
  DARK_PRINT_COLORS,
  LIGHT_PRINT_COLORS,
  type PrintColors,
} from '../../formats/sheet/printStyle';

export type PngBackground = 'white' | 'black' | 'transparent';

export const PNG_BACKGROUNDS: Record<
  PngBackground,
  { label: string; description: string; colors: PrintColors }
> = {
  white: { label: 'White', description: 'Dark lines, for printing', colors: LIGHT_PRINT_COLORS },
  black: { label: 'Black', description: 'Light lines, for a screen', colors: DARK_PRINT_COLORS },
  transparent: {
    label: 'Transparent',
    description: 'Dark lines, to lay over a map',
    colors: { ...LIGHT_PRINT_COLORS, paper: 'transparent' },
  },
};
