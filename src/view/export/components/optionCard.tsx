import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../assets/theme';
import { IconMessage } from '../../../components/iconMessage';
import { createStylesHook } from '../../../hook/useTheme';
import { RadioRow, type RadioRowProps } from './radioRow';

interface OptionCardProps extends RadioRowProps {
  /** Shown inside the card while it is selected. */
  children?: ReactNode;
}

export function OptionCard({ children, ...rowProps }: OptionCardProps): ReactNode {
  const styles = useStyles();
  const { isSelected, disabledReason } = rowProps;
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <RadioRow {...rowProps} />
      {isSelected && children}
      {/* The reason is outside the dimmed row, so that it keeps its contrast. */}
      {disabledReason !== undefined && (
        <View style={styles.reason}>
          <IconMessage icon="warning" color="warning" message={disabledReason} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  reason: { paddingHorizontal: 14, paddingBottom: 8, marginTop: -4 },
}));
