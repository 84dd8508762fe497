import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getHighlightShape } from '../../../../drawing/highlight';
import { getCanvasFrame } from '../../../../drawing/scene';
import type { Size } from '../../../../drawing/viewport';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { createStylesHook } from '../../../../hook/useTheme';
import { highlightChanged } from '../../../../redux/mapSlice';
import { selectMapContent, selectSurvey } from '../../../../redux/selectors';
import { findConnectedStation, findReachedStation } from '../../../../survey/network';
import { findNearestStation, projectStation } from '../../../../survey/projection';
import type { Point } from '../../../../survey/types';
import { getDistance } from '../../../../survey/vectors';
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
}

const TAP_RADIUS_POINTS = 28;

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

function MeasuredMap({ size, footer }: SurveyMapProps & { size: Size }): ReactNode {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectMapContent);
  const highlight = useAppSelector((state) => state.map.highlight);
  const lastShot = useAppSelector((state) => selectSurvey(state).shots.at(-1));
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const { network, view } = content;

  const newestStation = lastShot && findReachedStation(network, lastShot);
  const camera = useCamera({ content, size, highlight, lastShotId: lastShot?.id, newestStation });
  const { viewport, liveViewport } = camera;
  const frame = useMemo(() => getCanvasFrame(viewport, size, PixelRatio.get()), [size, viewport]);
  const highlightShape = useMemo(
    () => highlight && getHighlightShape(highlight, network, view),
    [highlight, network, view],
  );

  const selectStationAt = useCallback(
    (point: Point) => {
      const station = findNearestStation(network.connectedStations, view, point);
      const distance = station ? getDistance(projectStation(station, view), point) : Infinity;
      const isHit = distance * viewport.scale <= TAP_RADIUS_POINTS;
      setSelectedName(station && isHit ? station.name : null);
      dispatch(highlightChanged(null));
    },
    [dispatch, network, view, viewport.scale],
  );
  const gesture = useMapGestures(camera, selectStationAt);

  const selectedStation =
    selectedName === null || highlight ? undefined : findConnectedStation(network, selectedName);
  const card = selectedStation ? (
    <StationCard
      station={selectedStation}
      network={network}
      onClose={() => setSelectedName(null)}
    />
  ) : (
    highlightShape?.loop && <LoopCard loop={highlightShape.loop} />
  );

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
              newestStationName={newestStation?.name ?? ''}
            />
            <MarkerLayer
              content={content}
              frame={frame}
              highlightShape={highlightShape}
              selectedStation={selectedStation}
            />
          </MapCanvas>
        </View>
      </GestureDetector>
      <MapControls scale={viewport.scale} card={card} footer={footer} onFit={camera.fitAll} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground },
}));
