import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBackInterceptor } from '../../../../hook/useBackInterceptor';
import { useAppDispatch, useAppSelector } from '../../../../hook/useStore';
import { pointKindChanged, pointPickerClosed } from '../../../../redux/mapSlice';
import type { SketchPointKind } from '../../../../survey/types';
import { ToolButton } from './toolButton';
import { ToolPanel } from './toolPanel';

export const POINT_KIND_LABELS: Record<SketchPointKind, string> = {
  boulder: 'Boulder',
  water: 'Water',
  pitch: 'Pitch',
  entrance: 'Entrance',
};

const POINT_KINDS = Object.keys(POINT_KIND_LABELS) as SketchPointKind[];

export function PointPicker(): ReactNode {
  const dispatch = useAppDispatch();
  const currentKind = useAppSelector((state) => state.map.pointKind);
  useBackInterceptor(true, () => dispatch(pointPickerClosed()));
  return (
    <ToolPanel role="radiogroup" aria-label="Point symbol" style={styles.picker}>
      {POINT_KINDS.map((kind) => (
        <ToolButton
          key={kind}
          icon={kind}
          label={POINT_KIND_LABELS[kind]}
          role="radio"
          isChecked={kind === currentKind}
          onPress={() => dispatch(pointKindChanged(kind))}
        />
      ))}
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 296 },
});
