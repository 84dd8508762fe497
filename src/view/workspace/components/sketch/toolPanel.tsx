import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../../../../components/appText';
import { createStylesHook } from '../../../../hook/useTheme';

interface ToolPanelProps extends ViewProps {
  /** Shown above the buttons. */
  caption?: string;
}

/** A floating pill that holds a row of `ToolButton`s. Seven of them fit a screen 360 pt wide. */
export function ToolPanel({ caption, style, children, ...viewProps }: ToolPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {caption !== undefined && (
        <AppText variant="label" color="secondaryText" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      )}
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: 3,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  caption: { paddingTop: 5, paddingBottom: 2, paddingHorizontal: 18, textAlign: 'center' },
  row: { flexDirection: 'row' },
}));
