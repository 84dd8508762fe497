import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../../assets/theme';
import { ActionButton } from '../../../../components/actionButton';
import { useBackInterceptor } from '../../../../hook/useBackInterceptor';
import { useAppDispatch } from '../../../../hook/useStore';
import { sketchModeChanged } from '../../../../redux/mapSlice';

/**
 * Leaves sketch mode, as does Android's Back. Mount it ahead of the map's overlays: when the screen
 * regains focus, the later interceptor wins.
 */
export function DoneButton(): ReactNode {
  const dispatch = useAppDispatch();

  function leaveSketchMode(): void {
    dispatch(sketchModeChanged(false));
  }

  useBackInterceptor(true, leaveSketchMode);
  return <ActionButton label="Done" isCompact onPress={leaveSketchMode} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginTop: 2, paddingHorizontal: 20, borderRadius: MIN_TOUCH_SIZE / 2 },
});
