import { memo, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RADIUS } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { isEmptyBounds } from '../../../drawing/bounds';
import { buildScene, getContentBounds, type MapContent } from '../../../drawing/scene';
import { fitViewport, type Size } from '../../../drawing/viewport';
import { LIGHT_PRINT_COLORS, type PrintColors } from '../../../formats/sheet/printStyle';
import { createStylesHook, useTheme } from '../../../hook/useTheme';
import { PNG_BACKGROUNDS, type PngBackground } from '../pngBackgrounds';
import { PrintScene } from './printScene';

interface ExportPreviewProps {
  content: MapContent;
  background: PngBackground;
}

const PREVIEW_HEIGHT = 164;
/** The scene is laid out this many times larger than it is shown, like a sheet seen from afar. */
const REDUCTION = 1.6;
const PADDING = { top: 16, right: 48, bottom: 16, left: 48 };
const CHECKER_SIZE = 16;

function usePreviewColors(background: PngBackground): PrintColors {
  const { isRed, colors } = useTheme();
  if (!isRed)
    return background === 'transparent' ? LIGHT_PRINT_COLORS : PNG_BACKGROUNDS[background].colors;
  const { mapBackground, wall, accent, splay, water } = colors;
  return { paper: mapBackground, ink: wall, centerline: accent, splay, water };
}

/** The usual sign of transparency. Each row of squares is one dashed line. */
function Checkerboard({ size, color }: { size: Size; color: string }): ReactNode {
  return Array.from({ length: Math.ceil(size.height / CHECKER_SIZE) }, (_, row) => (
    <Line
      key={row}
      x1={(row % 2) * CHECKER_SIZE}
      x2={size.width}
      y1={(row + 0.5) * CHECKER_SIZE}
      y2={(row + 0.5) * CHECKER_SIZE}
      stroke={color}
      strokeOpacity={0.25}
      strokeWidth={CHECKER_SIZE}
      strokeDasharray={[CHECKER_SIZE, CHECKER_SIZE]}
    />
  ));
}

/** The whole of one view in the colours that it is exported in, or in red in red mode. */
export const ExportPreview = memo(function ExportPreview(props: ExportPreviewProps): ReactNode {
  const { content, background } = props;
  const styles = useStyles();
  const colors = usePreviewColors(background);
  const [width, setWidth] = useState(0);
  const bounds = useMemo(() => getContentBounds(content), [content]);
  const size = useMemo(
    () => ({ width: width * REDUCTION, height: PREVIEW_HEIGHT * REDUCTION }),
    [width],
  );
  const scene = useMemo(
    () =>
      size.width > 0
        ? buildScene(content, { ...fitViewport(bounds, size, PADDING), ...size }, '')
        : null,
    [bounds, content, size],
  );

  if (isEmptyBounds(bounds)) {
    return (
      <View style={[styles.preview, styles.empty]}>
        <AppText variant="strong">Nothing to draw yet</AppText>
        <AppText variant="caption" color="secondaryText" style={styles.emptyText}>
          Add a shot, and the cave appears here.
        </AppText>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the ${content.view}`}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      style={[styles.preview, { backgroundColor: colors.paper }]}
    >
      {scene && (
        <Svg width={width} height={PREVIEW_HEIGHT} viewBox={`0 0 ${size.width} ${size.height}`}>
          {background === 'transparent' && <Checkerboard size={size} color={colors.splay} />}
          <PrintScene scene={scene} view={content.view} colors={colors} />
        </Svg>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  empty: { gap: 4, paddingHorizontal: 14, backgroundColor: colors.mapBackground },
  emptyText: { textAlign: 'center' },
}));
