import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hook/useTheme';
import { screenStyles } from '../screen';

/** A row of buttons fixed below a screen's scrolling body. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[screenStyles.column, styles.row]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
}));
