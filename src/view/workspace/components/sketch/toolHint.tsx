import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/appText';
import { useAppSelector } from '../../../../hook/useStore';
import { createStylesHook } from '../../../../hook/useTheme';
import type { SketchTool } from '../../../../redux/mapSlice';
import type { RootState } from '../../../../redux/rootReducer';
import { selectMapContent } from '../../../../redux/selectors';

const HINTS: Record<SketchTool, string> = {
  wall: 'Draw a wall with one finger.',
  generic: 'Draw a line with one finger.',
  point: 'Tap the map to add the symbol.',
  select: 'Nothing to select yet.',
  erase: 'Nothing to erase yet.',
};

function selectIsSketchEmpty(state: RootState): boolean {
  const { sketchLines, sketchPoints, view } = selectMapContent(state);
  const isInView = (element: { view: string }): boolean => element.view === view;
  return !sketchLines.some(isInView) && !sketchPoints.some(isInView);
}

/** Says how to begin, until the current view has a sketch. Touches pass through it. */
export function ToolHint(): ReactNode {
  const styles = useStyles();
  const tool = useAppSelector((state) => state.map.tool);
  if (!useAppSelector(selectIsSketchEmpty)) return null;
  return (
    <View style={styles.hint}>
      <AppText variant="label">{HINTS[tool]}</AppText>
      <AppText variant="caption" color="secondaryText">
        Move and zoom with two fingers.
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hint: {
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
