import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hook/useTheme';
import { AppText } from '../appText';

interface ProgressBarProps {
  /** The step that is under way. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 10 },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: 4, backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
