import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Palette } from '../../../../assets/theme';
import { StrokePath } from '../../../../components/strokePath';
import { buildSymbolPath } from '../../../../drawing/toolFeedback';
import { useTheme } from '../../../../hook/useTheme';
import type { SketchPointKind } from '../../../../survey/types';

const ICON_SIZE = 22;
const STROKE_WIDTH = 1.5;
const WAVE = 'M3 17C5 9 8 9 10.5 11.5S16 14 19 5';

/** Path data in a square of `ICON_SIZE`. Ionicons has none of these shapes. */
const GLYPHS = {
  wall: WAVE,
  generic: WAVE,
  select: 'M5.5 3L17.5 11.5L12 12.7L8.5 18.5Z',
  erase: 'M12.5 3.5L19 10L11 18H7L3 14V13ZM7.5 8.5L14 15M11 18H19',
  undo: 'M9.5 4.5L2.5 11L9.5 17.5V13.5C14 13.5 17 14.5 19.5 18C19.5 12 17 8.5 9.5 8.5Z',
  redo: 'M12.5 4.5L19.5 11L12.5 17.5V13.5C8 13.5 5 14.5 2.5 18C2.5 12 5 8.5 12.5 8.5Z',
  move: 'M11 2V20M2 11H20M8 5L11 2L14 5M8 17L11 20L14 17M5 8L2 11L5 14M17 8L20 11L17 14',
  addNode: 'M1 11H4M18 11H21M11 4A7 7 0 1 0 11 18A7 7 0 1 0 11 4M8 11H14M11 8V14',
  removeNode: 'M1 11H4M18 11H21M11 4A7 7 0 1 0 11 18A7 7 0 1 0 11 4M8 11H14',
  close: 'M11 4C17 3 20 8 18.5 13S11 20 6.5 17.5S1.5 5.5 11 4Z',
  open: 'M15 4.5C19 6.5 19.5 10 18.5 13C17 18 11 20 6.5 17.5S2 7 7.5 4.5',
  delete: 'M3.5 6H18.5M8.5 6V3.5H13.5V6M5.5 6L6.5 19H15.5L16.5 6M9.3 9.5V15.5M12.7 9.5V15.5',
};

export type ToolIconName = keyof typeof GLYPHS | SketchPointKind;

/** Centres the origin, at a scale that gives a symbol its full size. */
const SYMBOL_VIEWPORT = { left: -1, top: 1, scale: ICON_SIZE / 2 };

function isGlyph(name: ToolIconName): name is keyof typeof GLYPHS {
  return name in GLYPHS;
}

/** A point's icon is the symbol that the map draws. */
export function ToolIcon({ name, color }: { name: ToolIconName; color: keyof Palette }): ReactNode {
  const stroke = useTheme().colors[color];
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE}>
      {isGlyph(name) ? (
        <Path
          d={GLYPHS[name]}
          fill="none"
          stroke={stroke}
          strokeWidth={name === 'wall' ? 2 * STROKE_WIDTH : STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        <StrokePath
          data={buildSymbolPath(name, { x: 0, y: 0 }, SYMBOL_VIEWPORT)}
          color={stroke}
          width={STROKE_WIDTH}
        />
      )}
    </Svg>
  );
}
