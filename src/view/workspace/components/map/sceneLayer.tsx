import { memo, type ReactNode, useMemo } from 'react';
import Svg, { Text, TSpan } from 'react-native-svg';

import { StrokePath } from '../../../../components/strokePath';
import { LABEL_FONT_SIZE } from '../../../../drawing/labels';
import { buildScene, type MapContent } from '../../../../drawing/scene';
import type { Frame } from '../../../../drawing/viewport';
import { useTheme } from '../../../../hook/useTheme';

interface SceneLayerProps {
  content: MapContent;
  frame: Frame;
  /** The station with a ring, which is always labelled. */
  markedStationName: string;
}

/** In screen points. */
export const LINE_WIDTHS = { wall: 2.2, generic: 1.1 };

// The system font: any `fontFamily` would cost asset look-ups for each label.
const LABEL_FONT = { fontSize: LABEL_FONT_SIZE, fontWeight: '600' };

/** The map's main layer. Any change repaints all of it, so it holds only what is saved. */
export const SceneLayer = memo(function SceneLayer(props: SceneLayerProps): ReactNode {
  const { content, frame, markedStationName } = props;
  const { colors } = useTheme();
  const { paths, labels } = useMemo(
    () => buildScene(content, frame, markedStationName),
    [content, frame, markedStationName],
  );
  const spans = labels.map(({ name, x, y }) => (
    <TSpan key={name} x={x} y={y}>
      {name}
    </TSpan>
  ));

  return (
    <Svg testID="map-scene" width={frame.width} height={frame.height}>
      <StrokePath data={paths.grid} color={colors.grid} width={1} />
      <StrokePath testID="map-splays" data={paths.splays} color={colors.splay} width={1} />
      <StrokePath
        testID="map-lines"
        data={paths.genericLines}
        color={colors.wall}
        width={LINE_WIDTHS.generic}
      />
      <StrokePath
        testID="map-walls"
        data={paths.walls}
        color={colors.wall}
        width={LINE_WIDTHS.wall}
      />
      <StrokePath testID="map-symbols" data={paths.symbols} color={colors.wall} width={1.4} />
      <StrokePath testID="map-water" data={paths.water} color={colors.water} width={1.5} />
      <StrokePath testID="map-legs" data={paths.centerline} color={colors.accent} width={1.8} />
      <StrokePath
        testID="map-closing-legs"
        data={paths.closingLegs}
        color={colors.accent}
        width={1.8}
        isDashed={content.view === 'elevation'}
      />
      <StrokePath data={paths.stations} color={colors.mapBackground} width={9} />
      <StrokePath testID="map-stations" data={paths.stations} color={colors.accent} width={6} />
      <Text {...LABEL_FONT} stroke={colors.mapBackground} strokeWidth={3} strokeLinejoin="round">
        {spans}
      </Text>
      <Text testID="map-labels" {...LABEL_FONT} fill={colors.text}>
        {spans}
      </Text>
    </Svg>
  );
});
