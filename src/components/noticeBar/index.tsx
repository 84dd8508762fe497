import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../assets/theme';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { createStylesHook } from '../../hook/useTheme';
import { redo, undo } from '../../redux/editThunks';
import { noticeDismissed } from '../../redux/noticeSlice';
import { AppText } from '../appText';
import { Touchable } from '../touchable';

const NOTICE_DURATION_MS = 6000;

/** Shows the store's notice, with its Undo or Redo button, for a few seconds. */
export function NoticeBar(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) return null;
  const isUndo = notice.action === 'undo';
  return (
    <View style={styles.bar}>
      <AppText variant="label" numberOfLines={2} style={styles.message}>
        {notice.message}
      </AppText>
      {notice.action && (
        <Touchable onPress={() => dispatch(isUndo ? undo() : redo())} style={styles.button}>
          <AppText variant="strong" color="accent">
            {isUndo ? 'Undo' : 'Redo'}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingHorizontal: 14, paddingVertical: 4 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
}));
