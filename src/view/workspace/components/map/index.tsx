import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getHighlightShape } from '../../../../drawing/highlight';
import { getCanvasFrame } from '../../../../drawing/scene';
import type { Size } from '../../../../drawing/viewport';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { createStylesHook } from '../../../../hook/useTheme';
import { selectSelectedElement, selectStationAt } from '../../../../redux/selectionThunks';
import { selectMapContent, selectSurvey } from '../../../../redux/selectors';
import { findExtendableLeg } from '../../../../survey/elevationEdits';
import { findConnectedStation, findReachedStation } from '../../../../survey/network';
import type { Point } from '../../../../survey/types';
import { LiveLayer } from '../sketch/liveLayer';
import { PointPicker } from '../sketch/pointPicker';
import { SelectionLayer } from '../sketch/selectionLayer';
import { SelectionPanel } from '../sketch/selectionPanel';
import { TOOLBAR_HEIGHT } from '../sketch/sketchToolbar';
import { useSketchTool } from '../sketch/useSketchTool';
import { LegDirectionControl } from './legDirectionControl';
import { LoopCard } from './loopCard';
import { MapCanvas } from './mapCanvas';
import { MapControls } from './mapControls';
import { MarkerLayer } from './markerLayer';
import { SceneLayer } from './sceneLayer';
import { StationCard } from './stationCard';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';

interface SurveyMapProps {
  /** Shown over the map's bottom edge, below its buttons. */
  footer: ReactNode;
  /** The safe-area inset that the controls must clear, if the map reaches the screen's edge. */
  bottomInset: number;
}

/** On a shorter map, a station card with two rows would cover too much of the survey. */
const MIN_TALL_CARD_MAP_HEIGHT = 360;

/** On a phone in landscape, the toolbar and a panel stand side by side, to save height. */
function isWideAndShort({ width, height }: Size): boolean {
  return width >= 730 && height < 500;
}

export function SurveyMap(props: SurveyMapProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report an empty layout.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({ size, footer, bottomInset }: SurveyMapProps & { size: Size }): ReactNode {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectMapContent);
  const { highlight, selection, isSketching, isPointPickerOpen } = useAppSelector(
    (state) => state.map,
  );
  const selectedElement = useAppSelector(selectSelectedElement)?.element;
  const lastShot = useAppSelector((state) => selectSurvey(state).shots.at(-1));
  const { network, view } = content;

  const newestStation = lastShot && findReachedStation(network, lastShot);
  const isToolbarInline = isSketching && isWideAndShort(size);
  const coveredHeight = bottomInset + (isSketching && !isToolbarInline ? TOOLBAR_HEIGHT : 0);
  const camera = useCamera({
    content,
    size: { width: size.width, height: size.height - coveredHeight },
    highlight,
    lastShotId: lastShot?.id,
    newestStation,
  });
  const { viewport, liveViewport } = camera;
  const frame = useMemo(() => getCanvasFrame(viewport, size, PixelRatio.get()), [size, viewport]);
  const highlightShape = useMemo(
    () => highlight && getHighlightShape(highlight, network, view),
    [highlight, network, view],
  );

  const handleTap = useCallback(
    (point: Point, scale: number) => dispatch(selectStationAt(point, scale)),
    [dispatch],
  );
  const { touchTool, feedback } = useSketchTool();
  const { gesture, inkPath } = useMapGestures(camera, isSketching ? touchTool : null, handleTap);

  const selectedStation =
    selection?.kind === 'station' ? findConnectedStation(network, selection.name) : undefined;
  const selectedLeg =
    view === 'elevation' && selectedStation ? findExtendableLeg(selectedStation) : undefined;
  const legControl = selectedLeg && <LegDirectionControl leg={selectedLeg} />;
  const hasRoomForTallCard = size.height >= MIN_TALL_CARD_MAP_HEIGHT;

  function renderCard(): ReactNode {
    if (isSketching && isPointPickerOpen) return <PointPicker />;
    if (selectedElement) return <SelectionPanel element={selectedElement} />;
    if (selectedStation) {
      return (
        <StationCard station={selectedStation} network={network}>
          {hasRoomForTallCard && legControl}
        </StationCard>
      );
    }
    return highlightShape?.loop && <LoopCard loop={highlightShape.loop} />;
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={view === 'plan' ? 'Plan of the survey' : 'Elevation of the survey'}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <MapCanvas frame={frame} liveViewport={liveViewport}>
            <SceneLayer
              content={content}
              frame={frame}
              markedStationName={(selectedStation ?? newestStation)?.name ?? ''}
            />
            <MarkerLayer
              content={content}
              frame={frame}
              highlightShape={highlightShape}
              selectedStation={selectedStation}
              selectedLeg={selectedLeg}
            />
            {selectedElement && <SelectionLayer frame={frame} feedback={feedback} />}
          </MapCanvas>
          {isSketching && <LiveLayer size={size} inkPath={inkPath} feedback={feedback} />}
        </View>
      </GestureDetector>
      <MapControls
        scale={viewport.scale}
        topControl={!hasRoomForTallCard && legControl}
        card={renderCard()}
        footer={footer}
        isFooterInline={isToolbarInline}
        bottomInset={bottomInset}
        onFit={camera.fitAll}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground },
}));
