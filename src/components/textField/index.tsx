import { type ReactNode, type Ref, use, useEffect, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, FONT_FAMILY, MAX_FONT_SCALE, RADIUS } from '../../assets/theme';
import { useAnnouncement } from '../../hook/useAnnouncement';
import { createStylesHook, useTheme } from '../../hook/useTheme';
import { AppText } from '../appText';
import { IconMessage } from '../iconMessage';
import { FocusedFieldContext } from '../scrollColumn/useFieldScrolling';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A control that shares the input's row. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The props that keep the system's parts of any `TextInput` in the theme's colours. */
export function useThemedInputProps(): TextInputProps {
  const { colors, colorScheme } = useTheme();
  return {
    keyboardAppearance: colorScheme,
    // iOS makes the highlight translucent. Android does not, and would hide red text behind red.
    selectionColor: Platform.OS === 'android' ? colors.border : colors.accent,
    selectionHandleColor: colors.accent,
    cursorColor: colors.accent,
    placeholderTextColor: colors.secondaryText,
    underlineColorAndroid: 'transparent',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, error, trailing, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useFieldStyles();
  const themedProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  useAnnouncement(error);

  useEffect(() => {
    if (!isFocused) return undefined;
    setFocusedField(fieldRef.current);
    return () => setFocusedField(null);
  }, [error, isFocused, setFocusedField]);

  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.row}>
        <View style={styles.cell}>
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
              styles.box,
              styles.input,
              inputProps.multiline && styles.multiline,
              isFocused && styles.focused,
              error !== undefined && styles.invalid,
              style,
            ]}
          />
        </View>
        {trailing && <View style={styles.cell}>{trailing}</View>}
      </View>
      {error !== undefined && <IconMessage icon="alert-circle" color="danger" message={error} />}
    </View>
  );
}

/** Also for a control that must look like a text field. */
export const useFieldStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: 12 },
  cell: { flex: 1 },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  input: { color: colors.text, fontFamily: FONT_FAMILY.regular, fontSize: 16 },
  multiline: { minHeight: 104, paddingTop: 16, paddingBottom: 16, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
