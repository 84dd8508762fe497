import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path, type StrokeProps } from 'react-native-svg';

import type { Theme } from '../../../../assets/theme';
import { ERASER_RADIUS_POINTS } from '../../../../drawing/erasing';
import { PATH_TRANSFORM, PATH_UNITS_PER_POINT } from '../../../../drawing/pathBuilder';
import type { ToolFeedback } from '../../../../drawing/toolFeedback';
import type { Size } from '../../../../drawing/viewport';
import { useAppSelector } from '../../../../hook/useStore';
import { useTheme } from '../../../../hook/useTheme';
import type { SketchTool } from '../../../../redux/mapSlice';
import { LINE_WIDTHS } from '../map/sceneLayer';
import { getSelectionColor, getSelectionStrokes } from './selectionStrokes';

interface LiveLayerProps {
  size: Size;
  inkPath: SharedValue<string>;
  feedback: SharedValue<ToolFeedback>;
}

interface FeedbackPathProps {
  feedback: SharedValue<ToolFeedback>;
  path: keyof ToolFeedback;
  color: string;
  /** In screen points. */
  width: number;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A line tool leaves ink, and the eraser a faint trail. */
function getInkStroke(tool: SketchTool, theme: Theme): StrokeProps | null {
  if (tool === 'wall' || tool === 'generic') {
    return { stroke: theme.colors.wall, strokeWidth: LINE_WIDTHS[tool] };
  }
  if (tool !== 'erase') return null;
  return {
    stroke: getSelectionColor(theme),
    strokeWidth: 2 * ERASER_RADIUS_POINTS,
    strokeOpacity: 0.18,
  };
}

function FeedbackPath({ feedback, path, color, width }: FeedbackPathProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: feedback.get()[path] }));
  return (
    <AnimatedPath
      testID={`live-${path}`}
      animatedProps={animatedProps}
      {...ROUND_STROKE}
      stroke={color}
      strokeWidth={width * PATH_UNITS_PER_POINT}
    />
  );
}

/** What follows the finger. Its paths are animated props, so a touch causes no React render. */
export const LiveLayer = memo(function LiveLayer(props: LiveLayerProps): ReactNode {
  const { size, inkPath, feedback } = props;
  const theme = useTheme();
  const { colors } = theme;
  const tool = useAppSelector((state) => state.map.tool);
  const inkStroke = getInkStroke(tool, theme);
  const inkProps = useAnimatedProps(() => ({ d: inkPath.get() }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={size.width} height={size.height}>
        <G transform={PATH_TRANSFORM}>
          <FeedbackPath
            feedback={feedback}
            path="erased"
            color={colors.mapBackground}
            width={4.5}
          />
          {getSelectionStrokes(theme).map(({ name, ...stroke }) => (
            <FeedbackPath key={name} feedback={feedback} {...stroke} />
          ))}
          <FeedbackPath
            feedback={feedback}
            path="rings"
            color={getSelectionColor(theme)}
            width={1.5}
          />
        </G>
        {inkStroke && (
          <AnimatedPath
            key={tool}
            testID="live-ink"
            animatedProps={inkProps}
            {...ROUND_STROKE}
            {...inkStroke}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
