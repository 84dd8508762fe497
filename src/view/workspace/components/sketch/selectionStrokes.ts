import type { Theme } from '../../../../assets/theme';
import { HANDLE_DIAMETER_POINTS } from '../../../../drawing/selection';
import type { SelectionPaths } from '../../../../drawing/toolFeedback';

interface SelectionStroke {
  name: string;
  path: keyof SelectionPaths;
  color: string;
  /** In screen points. */
  width: number;
}

/** In red mode, water has the colour of walls. */
export function getSelectionColor({ colors, isRed }: Theme): string {
  return isRed ? colors.accent : colors.water;
}

/** How a selection is painted, at rest and while it is dragged, from bottom to top. */
export function getSelectionStrokes(theme: Theme): SelectionStroke[] {
  const color = getSelectionColor(theme);
  const background = theme.colors.mapBackground;
  return [
    { name: 'line', path: 'line', color, width: 3.2 },
    { name: 'symbol', path: 'symbol', color, width: 2 },
    { name: 'handles', path: 'handles', color, width: HANDLE_DIAMETER_POINTS },
    {
      name: 'handle-centers',
      path: 'handles',
      color: background,
      width: HANDLE_DIAMETER_POINTS - 4.5,
    },
    { name: 'active-handle', path: 'activeHandle', color, width: HANDLE_DIAMETER_POINTS + 2 },
  ];
}
