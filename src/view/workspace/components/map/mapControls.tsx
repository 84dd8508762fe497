import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapViewControl } from '../../../../components/mapViewControl';
import { NoticeBar } from '../../../../components/noticeBar';
import { RoundButton } from '../../../../components/roundButton';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { undo } from '../../../../redux/editThunks';
import { mapViewChanged } from '../../../../redux/mapSlice';
import { selectCanUndo, selectMapView, selectSurveyInfo } from '../../../../redux/selectors';
import { NorthArrow } from './northArrow';
import { ScaleBar } from './scaleBar';

interface MapControlsProps {
  scale: number;
  /** Takes the place of the bottom row while something on the map is selected. */
  card: ReactNode;
  footer: ReactNode;
  onFit(): void;
}

/** Floats over the map, so that nothing here resizes it. */
export function MapControls({ scale, card, footer, onFit }: MapControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectMapView);
  const canUndo = useAppSelector(selectCanUndo);
  const lengthUnit = useAppSelector((state) => selectSurveyInfo(state).lengthUnit);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.top}>
        <MapViewControl
          variant="pill"
          value={view}
          onChange={(next) => dispatch(mapViewChanged(next))}
        />
        {view === 'plan' && <NorthArrow />}
      </View>
      <View style={styles.bottom}>
        <NoticeBar />
        {card || (
          <View style={styles.buttonRow}>
            <View style={styles.scale}>
              <ScaleBar scale={scale} lengthUnit={lengthUnit} />
            </View>
            <RoundButton
              icon="arrow-undo-outline"
              label="Undo"
              isDisabled={!canUndo}
              onPress={() => dispatch(undo())}
            />
            <RoundButton icon="scan-outline" label="Fit to screen" onPress={onFit} />
          </View>
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  top: { flex: 1, alignItems: 'flex-start', gap: 12, padding: 10, pointerEvents: 'box-none' },
  bottom: { gap: 8, padding: 10, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  scale: { flex: 1, alignItems: 'flex-start', paddingLeft: 6, pointerEvents: 'none' },
});
