import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useCardStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** For a card that is itself a `Touchable`. `warning` adds the amber edge. */
export const useCardStyles = createStylesHook((colors) => ({
  card: {
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  warning: { borderLeftWidth: 4, borderLeftColor: colors.warning },
}));
