import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, RADIUS } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { Touchable } from '../../../components/touchable';
import { createStylesHook } from '../../../hook/useTheme';

interface OrderToggleProps {
  isNewestFirst: boolean;
  onChange(isNewestFirst: boolean): void;
}

/** Brings the latest shots of a long survey to the top. */
export function OrderToggle({ isNewestFirst, onChange }: OrderToggleProps): ReactNode {
  const styles = useStyles();
  const color = isNewestFirst ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="switch"
      aria-label="Newest first"
      aria-checked={isNewestFirst}
      onPress={() => onChange(!isNewestFirst)}
      style={[styles.toggle, isNewestFirst && styles.selected]}
    >
      <Icon name="swap-vertical-outline" size={20} color={color} />
      <AppText variant="small" color={color}>
        Newest
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    minWidth: CONTROL_HEIGHT + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
}));
