import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { StrokePath } from '../../../../components/strokePath';
import type { HighlightShape } from '../../../../drawing/highlight';
import { STATION_RING_RADIUS } from '../../../../drawing/labels';
import { buildPolylinePath } from '../../../../drawing/polylinePath';
import { getPreviewLeg } from '../../../../drawing/previewLeg';
import type { MapContent } from '../../../../drawing/scene';
import { type Frame, toScreenPoint } from '../../../../drawing/viewport';
import { useAppSelector } from '../../../../hook/useStore';
import { useTheme } from '../../../../hook/useTheme';
import { selectDraft } from '../../../../redux/selectors';
import { isAboveTolerance } from '../../../../survey/loops';
import { findConnectedStation } from '../../../../survey/network';
import type { Leg, Station } from '../../../../survey/networkTypes';
import { projectStation } from '../../../../survey/projection';
import type { Point } from '../../../../survey/types';

interface MarkerLayerProps {
  content: MapContent;
  frame: Frame;
  highlightShape: HighlightShape | null;
  selectedStation: Station | undefined;
  selectedLeg: Leg | undefined;
}

/** What changes without a saved edit: the station ring, the preview leg and any highlight. */
export function MarkerLayer(props: MarkerLayerProps): ReactNode {
  const { content, frame, highlightShape, selectedStation, selectedLeg } = props;
  const { network, view } = content;
  const { colors } = useTheme();
  const draft = useAppSelector(selectDraft);
  const closureTolPct = useAppSelector((state) => state.settings.closureTolPct);
  const markedStation =
    selectedStation ??
    findConnectedStation(network, draft.isSwapped ? draft.toName : draft.fromName);
  const previewLeg = getPreviewLeg(draft, network, view);

  const buildPath = (points: readonly Point[]): string => buildPolylinePath(points, frame);

  function renderRing(center: Point, radius: number, color: string): ReactNode {
    const { x, y } = toScreenPoint(center, frame);
    return <Circle cx={x} cy={y} r={radius} fill="none" stroke={color} strokeWidth={1.8} />;
  }

  function renderHighlight({ points, loop }: HighlightShape): ReactNode {
    const isBad = loop && isAboveTolerance(loop.errorPct, closureTolPct);
    const color = isBad ? colors.warning : colors.water;
    const gap = [points[points.length - 1], points[0]];
    return (
      <>
        <StrokePath testID="map-highlight" data={buildPath(points)} color={color} width={4} />
        {loop && (
          <>
            <StrokePath
              testID="map-gap"
              data={buildPath(gap)}
              color={colors.text}
              width={2}
              isDashed
            />
            {renderRing(gap[0], 6, colors.text)}
            {renderRing(gap[1], 6, colors.text)}
          </>
        )}
      </>
    );
  }

  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      {highlightShape && renderHighlight(highlightShape)}
      {selectedLeg && (
        <StrokePath
          testID="map-selected-leg"
          data={buildPath([
            projectStation(selectedLeg.from, view),
            projectStation(selectedLeg.to, view),
          ])}
          color={colors.accent}
          width={5}
        />
      )}
      {previewLeg && (
        <>
          <StrokePath
            testID="map-preview-leg"
            data={buildPath(previewLeg)}
            color={colors.accent}
            width={1.8}
            isDashed
          />
          {renderRing(previewLeg[1], 4, colors.accent)}
        </>
      )}
      {markedStation &&
        renderRing(
          projectStation(markedStation, view),
          STATION_RING_RADIUS,
          selectedStation ? colors.text : colors.accent,
        )}
    </Svg>
  );
}
