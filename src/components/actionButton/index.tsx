import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import { AppText } from '../appText';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** 48 pt tall, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = { primary: 'textOnAccent', secondary: 'text', danger: 'danger' } as const;

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {icon && <Icon name={icon} size={20} color={LABEL_COLORS[variant]} />}
      <AppText
        variant={isCompact ? 'strong' : 'heading'}
        color={LABEL_COLORS[variant]}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  primary: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  secondary: { backgroundColor: colors.raisedSurface, borderColor: colors.border },
  danger: { borderColor: colors.danger },
  label: { flexShrink: 1, textAlign: 'center' },
}));
