import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, type Palette } from '../../../../assets/theme';
import { AppText } from '../../../../components/appText';
import { Touchable } from '../../../../components/touchable';
import { createStylesHook, useTheme } from '../../../../hook/useTheme';
import { ToolIcon, type ToolIconName } from './toolIcon';

interface ToolButtonProps {
  icon: ToolIconName;
  label: string;
  /** The accessible name, where `label` is too short to stand alone. */
  description?: string;
  role?: 'button' | 'radio' | 'switch';
  /** The state of a radio or a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
  color?: keyof Palette;
  onPress(): void;
}

export const TOOL_BUTTON_HEIGHT = 54;

export function ToolButton(props: ToolButtonProps): ReactNode {
  const { icon, label, description = label, role = 'button', isChecked, isDisabled } = props;
  const styles = useStyles();
  const { isRed } = useTheme();
  const color = isChecked ? 'accent' : (props.color ?? 'text');
  return (
    <Touchable
      role={role}
      aria-label={description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, isChecked && styles.checked, isChecked && isRed && styles.outlined]}
    >
      <ToolIcon name={icon} color={color} />
      <AppText variant="small" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: TOOL_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  checked: { backgroundColor: colors.barBackground },
  // Red mode has one text colour, so the selection needs a shape of its own.
  outlined: { borderColor: colors.accent },
}));
