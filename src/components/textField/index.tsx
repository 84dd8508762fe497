import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, FONT_FAMILY, MAX_FONT_SCALE, RADIUS } from '../../assets/theme';
import { useAnnouncement } from '../../hook/useAnnouncement';
import { createStylesHook, useTheme } from '../../hook/useTheme';
import { AppText } from '../appText';
import { IconMessage } from '../iconMessage';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** The props that keep the system's parts of any `TextInput` in the theme's colours. */
export function useThemedInputProps(): TextInputProps {
  const { colors, colorScheme } = useTheme();
  return {
    keyboardAppearance: colorScheme,
    selectionColor: colors.accent,
    cursorColor: colors.accent,
    placeholderTextColor: colors.secondaryText,
    underlineColorAndroid: 'transparent',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, error, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const themedProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...themedProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && <IconMessage icon="alert-circle" color="danger" message={error} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, paddingTop: 16, paddingBottom: 16, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
