import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import { SaveFailureBanner } from '../saveFailureBanner';

interface ScreenProps {
  children: ReactNode;
  /** True if a child paints down to the screen's edge and applies the bottom inset itself. */
  hasBottomBar?: boolean;
}

/** The root of every screen: background, safe area, keyboard avoidance and the save banner. */
export function Screen({ children, hasBottomBar }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
  };
  return (
    // Android is edge-to-edge, so it needs the same padding for the keyboard as iOS.
    // The keyboard covers the bottom inset, which the negative offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.screen, padding]}>
        <SaveFailureBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** `column` gives content its gutters, and centres it on a wide screen. */
export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
