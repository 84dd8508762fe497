import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/card';
import { MapViewControl } from '../../../../components/mapViewControl';
import { NoticeBar } from '../../../../components/noticeBar';
import { RoundButton } from '../../../../components/roundButton';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { undo } from '../../../../redux/editThunks';
import { mapViewChanged, sketchModeChanged } from '../../../../redux/mapSlice';
import { selectCanUndo, selectMapView, selectSurveyInfo } from '../../../../redux/selectors';
import { DoneButton } from '../sketch/doneButton';
import { ToolHint } from '../sketch/toolHint';
import { NorthArrow } from './northArrow';
import { ScaleBar } from './scaleBar';

interface MapControlsProps {
  scale: number;
  /** Replaces the switch between plan and elevation. */
  topControl: ReactNode;
  /** Replaces the bottom row while something on the map is selected, or a picker is open. */
  card: ReactNode;
  footer: ReactNode;
  /** Puts the footer beside the bottom row, not below it. */
  isFooterInline: boolean;
  bottomInset: number;
  onFit(): void;
}

/** Floats over the map, so that nothing here resizes it. */
export function MapControls(props: MapControlsProps): ReactNode {
  const { scale, topControl, card, footer, isFooterInline, bottomInset, onFit } = props;
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectMapView);
  const isSketching = useAppSelector((state) => state.map.isSketching);
  const canUndo = useAppSelector(selectCanUndo);
  const lengthUnit = useAppSelector((state) => selectSurveyInfo(state).lengthUnit);

  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough, { paddingBottom: bottomInset }]}>
      <View style={styles.top}>
        <View style={styles.topLeft}>
          {topControl ? (
            <Card style={styles.topCard}>{topControl}</Card>
          ) : (
            <MapViewControl
              variant="pill"
              value={view}
              onChange={(next) => dispatch(mapViewChanged(next))}
            />
          )}
          {view === 'plan' && <NorthArrow />}
        </View>
        {isSketching && <DoneButton />}
      </View>
      <View style={[styles.passThrough, isFooterInline && styles.inlineRow]}>
        <View style={[styles.bottom, isFooterInline && styles.inlineCell]}>
          {isSketching && !card && <ToolHint />}
          <NoticeBar />
          {card || (
            <View style={styles.buttonRow}>
              <View style={styles.scale}>
                <ScaleBar scale={scale} lengthUnit={lengthUnit} />
              </View>
              {!isSketching && (
                <RoundButton
                  icon="arrow-undo-outline"
                  label="Undo"
                  isDisabled={!canUndo}
                  onPress={() => dispatch(undo())}
                />
              )}
              <RoundButton icon="scan-outline" label="Fit to screen" onPress={onFit} />
              {!isSketching && (
                <RoundButton
                  icon="pencil"
                  iconColor="accent"
                  label="Sketch"
                  onPress={() => dispatch(sketchModeChanged(true))}
                />
              )}
            </View>
          )}
        </View>
        <View style={[styles.passThrough, isFooterInline && styles.inlineFooter]}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  top: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: 10,
    pointerEvents: 'box-none',
  },
  topLeft: { flex: 1, alignItems: 'flex-start', gap: 12, pointerEvents: 'box-none' },
  topCard: { width: '100%', maxWidth: 380, padding: 0 },
  bottom: { gap: 8, padding: 10, pointerEvents: 'box-none' },
  inlineRow: { flexDirection: 'row', alignItems: 'flex-end' },
  inlineCell: { flex: 1, paddingRight: 0, paddingBottom: 8 },
  inlineFooter: { width: 380 },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  scale: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
});
