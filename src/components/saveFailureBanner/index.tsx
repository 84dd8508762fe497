import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../assets/theme';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { createStylesHook } from '../../hook/useTheme';
import { flushWrites } from '../../redux/storageThunks';
import { AppText } from '../appText';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

/** Stays on every screen from a failed write until all pending writes succeed. */
export function SaveFailureBanner(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector((state) => state.storage.hasSaveFailed);
  if (!hasSaveFailed) return null;

  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-circle" color="danger" />
      <AppText variant="strong" color="danger" style={styles.message}>
        Could not save
      </AppText>
      <Touchable onPress={() => dispatch(flushWrites())} style={styles.button}>
        <AppText variant="strong">Retry</AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.danger,
  },
  message: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
}));
