import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { StrokePath } from '../../../components/strokePath';
import { expandBounds, getPointBounds } from '../../../drawing/bounds';
import { getHighlightShape } from '../../../drawing/highlight';
import { LABEL_FONT_SIZE } from '../../../drawing/labels';
import { buildPolylinePath } from '../../../drawing/polylinePath';
import { getPreviewLeg } from '../../../drawing/previewLeg';
import { buildScene, type MapContent } from '../../../drawing/scene';
import {
  createUniformPadding,
  fitViewport,
  type Frame,
  type Size,
} from '../../../drawing/viewport';
import { useAppSelector } from '../../../hook/useStore';
import { createStylesHook, useTheme } from '../../../hook/useTheme';
import { selectMapContent } from '../../../redux/selectors';
import type { ShotDraft } from '../../../survey/draft';
import type { Point, Shot } from '../../../survey/types';

interface ShotPreviewProps {
  shot: Shot;
  /** Drawn dashed. Null while nothing is edited. */
  draft: ShotDraft | null;
}

const SURROUNDINGS_METRES = 2;
/** The form's status strip covers the bottom edge. */
const PADDING = { ...createUniformPadding(10), bottom: 40 };
const MAX_SCALE = 24;

const Surroundings = memo(function Surroundings(props: {
  content: MapContent;
  frame: Frame;
  shotPoints: readonly Point[];
  fromName: string;
}): ReactNode {
  const { content, frame, shotPoints, fromName } = props;
  const { colors } = useTheme();
  const { paths, labels } = buildScene(content, frame, fromName);
  return (
    <Svg width={frame.width} height={frame.height}>
      <StrokePath data={paths.grid} color={colors.grid} width={1} />
      <StrokePath data={paths.splays + paths.walls} color={colors.splay} width={1} />
      <StrokePath data={paths.centerline + paths.closingLegs} color={colors.accent} width={1.5} />
      <StrokePath data={buildPolylinePath(shotPoints, frame)} color={colors.water} width={4} />
      <StrokePath data={paths.stations} color={colors.accent} width={6} />
      {labels.map(({ name, x, y }) => (
        <Text key={name} x={x} y={y} fontSize={LABEL_FONT_SIZE} fill={colors.text}>
          {name}
        </Text>
      ))}
    </Svg>
  );
});

/** The saved shot among its neighbours, and where the edit would move its end. */
export function ShotPreview({ shot, draft }: ShotPreviewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = useAppSelector(selectMapContent);
  const [size, setSize] = useState<Size | null>(null);
  const { network, view } = content;

  const shape = useMemo(
    () => getHighlightShape({ kind: 'shot', id: shot.id }, network, view),
    [network, shot.id, view],
  );
  const frame = useMemo(() => {
    if (!shape || !size) return null;
    const bounds = expandBounds(getPointBounds(shape.points), SURROUNDINGS_METRES);
    return {
      ...fitViewport(bounds, size, PADDING, MAX_SCALE),
      width: size.width,
      height: size.height,
    };
  }, [shape, size]);
  const editedLeg = draft && getPreviewLeg(draft, network, view);

  return (
    <View style={styles.preview} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {shape && frame && (
        <View
          accessible
          role="img"
          aria-label="The shot among its neighbours"
          style={StyleSheet.absoluteFill}
        >
          <Surroundings
            content={content}
            frame={frame}
            shotPoints={shape.points}
            fromName={shot.fromName}
          />
          {editedLeg && (
            <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
              <StrokePath
                data={buildPolylinePath(editedLeg, frame)}
                color={colors.text}
                width={2}
                isDashed
              />
            </Svg>
          )}
        </View>
      )}
      {!shape && (
        <>
          <Icon name="unlink-outline" color="warning" />
          <AppText variant="caption" color="secondaryText" style={styles.message}>
            This shot is disconnected, so it is not on the map. Check its station names.
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
  message: { maxWidth: 280, textAlign: 'center' },
}));
