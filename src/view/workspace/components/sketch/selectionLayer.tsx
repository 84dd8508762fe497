import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { StrokePath } from '../../../../components/strokePath';
import { buildPolylinePath } from '../../../../drawing/polylinePath';
import { buildSelectionPaths, type ToolFeedback } from '../../../../drawing/toolFeedback';
import { type Frame, toScreenPoint } from '../../../../drawing/viewport';
import { useAppSelector } from '../../../../hook/useStore';
import { useTheme } from '../../../../hook/useTheme';
import { selectSelectedElement } from '../../../../redux/selectionThunks';
import { findMidpoint } from '../../../../survey/anchoring';
import { getSelectionColor, getSelectionStrokes } from './selectionStrokes';

interface SelectionLayerProps {
  frame: Frame;
  feedback: SharedValue<ToolFeedback>;
}

/** The selected line or point, its handles, and a dashed link to its anchor station. */
export function SelectionLayer({ frame, feedback }: SelectionLayerProps): ReactNode {
  const theme = useTheme();
  const selected = useAppSelector(selectSelectedElement);
  const isMoveMode = useAppSelector((state) => state.map.isMoveMode);
  // During a drag, the live layer shows the selection instead.
  const visibilityStyle = useAnimatedStyle(() => {
    const { line, symbol } = feedback.get();
    return { opacity: line === '' && symbol === '' ? 1 : 0 };
  });
  if (!selected) return null;

  const { element, anchorPosition, nodes } = selected;
  const paths = buildSelectionPaths(selected, frame, !isMoveMode);
  const anchor = toScreenPoint(anchorPosition, frame);
  const anchorColor = getSelectionColor(theme);
  const linkPath = buildPolylinePath([anchorPosition, findMidpoint(nodes)], frame);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, visibilityStyle]}>
      <Svg width={frame.width} height={frame.height}>
        {element.anchorStation !== null && (
          <>
            <StrokePath data={linkPath} color={anchorColor} width={1.4} isDashed />
            <Circle cx={anchor.x} cy={anchor.y} r={5} fill={anchorColor} />
          </>
        )}
        {getSelectionStrokes(theme).map(({ name, path, color, width }) => (
          <StrokePath
            key={name}
            testID={`selection-${name}`}
            data={paths[path]}
            color={color}
            width={width}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
