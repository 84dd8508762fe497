import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS } from '../../assets/theme';
import { createStylesHook } from '../../hook/useTheme';
import type { Cursor } from '../../survey/draftInput';
import { SHOT_FIELD_LABELS, type ShotField } from '../../survey/validation';
import { AppText } from '../appText';
import { Icon } from '../icon';
import { useThemedInputProps } from '../textField';
import { CELL_PADDING } from './key';
import type { ShotFormState } from './useShotForm';

interface ShotInputProps extends Pick<ShotFormState, 'sendInput' | 'pressEnter'> {
  field: ShotField;
  /** The visible label, which may be abbreviated. */
  label: string;
  text: string;
  /** Present while the keypad types into this field. */
  cursor?: Cursor;
  error?: string;
  hasWarning: boolean;
  /** Makes the field read-only and empty, and says why. */
  disabledText?: string;
  isNarrow?: boolean;
  flex?: number;
}

const FONT_SIZE = 19;
const MIN_FONT_SIZE = 11;
/** The width of a tabular digit in Inter SemiBold, in ems. */
const DIGIT_WIDTH = 0.65;
const PADDING = { normal: 10, narrow: 6 };

/** Returns the largest font size, up to the user's own, at which `text` fits in `width`. */
function fitFontSize(text: string, width: number, fontScale: number): number {
  const preferredSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const widthInDigits = text.length - (text.includes('.') ? 0.5 : 0);
  return Math.max(MIN_FONT_SIZE, Math.min(preferredSize, width / (widthInDigits * DIGIT_WIDTH)));
}

/** A real text input, for screen readers and hardware keyboards, that opens no system keyboard. */
export const ShotInput = memo(function ShotInput(props: ShotInputProps): ReactNode {
  const { field, label, cursor, error, hasWarning, disabledText, sendInput, flex = 1 } = props;
  const styles = useStyles();
  const themedProps = useThemedInputProps();
  const { fontScale } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const input = useRef<TextInput>(null);
  const [width, setWidth] = useState(Infinity);
  const isFocusRequested = useRef(false);

  useEffect(() => {
    if (!cursor || !isScreenFocused || input.current?.isFocused()) return;
    isFocusRequested.current = true;
    input.current?.focus();
  }, [cursor, isScreenFocused]);

  const isEditable = disabledText === undefined;
  const text = isEditable ? props.text : '';
  const padding = props.isNarrow ? PADDING.narrow : PADDING.normal;
  const fontSize = fitFontSize(disabledText ?? text, Math.max(width - 2 * padding, 1), fontScale);
  const isSelected = cursor !== undefined && cursor.typedText !== text;
  const selectField = (): void => sendInput({ type: 'focusField', field });

  /** A phone reports a requested focus late, when the cursor may have moved to the next field. */
  function handleFocus(): void {
    if (!isFocusRequested.current && !cursor) selectField();
    isFocusRequested.current = false;
  }

  return (
    <View style={{ flex }}>
      <View
        style={styles.field}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onTouchEnd={isEditable ? selectField : undefined}
      >
        <TextInput
          {...themedProps}
          ref={input}
          aria-label={SHOT_FIELD_LABELS[field]}
          accessibilityHint={error}
          value={text}
          placeholder={disabledText}
          editable={isEditable}
          // The keypad edits only at the end of the text, so the caret stays there.
          selection={cursor && { start: isSelected ? 0 : text.length, end: text.length }}
          showSoftInputOnFocus={false}
          disableKeyboardShortcuts
          contextMenuHidden
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          allowFontScaling={false}
          // Enter must keep the focus. React Native reads the first prop, react-native-web the second.
          submitBehavior="submit"
          blurOnSubmit={false}
          onFocus={isEditable ? handleFocus : undefined}
          onChangeText={(nextText) => sendInput({ type: 'setText', field, text: nextText })}
          onSubmitEditing={props.pressEnter}
          style={[
            styles.input,
            isSelected && styles.selectedText,
            error !== undefined && styles.invalidText,
            { fontSize, paddingHorizontal: padding - 1 },
          ]}
        />
        <View
          aria-hidden
          style={[
            styles.frame,
            { paddingLeft: padding - 2 },
            cursor && styles.focused,
            hasWarning && styles.warning,
            error !== undefined && styles.invalid,
            // Only the focused field has a solid outline, whatever its colour.
            !cursor && (hasWarning || error !== undefined) && styles.dashed,
          ]}
        >
          <AppText
            variant="small"
            color={error === undefined ? 'secondaryText' : 'danger'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </AppText>
          {error !== undefined && <Icon name="alert-circle" size={14} color="danger" />}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  field: { flex: 1, margin: CELL_PADDING, borderRadius: RADIUS, backgroundColor: colors.surface },
  input: {
    flex: 1,
    width: '100%',
    paddingTop: 16,
    paddingBottom: 0,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    color: colors.text,
    fontFamily: FONT_FAMILY.semiBold,
    fontVariant: ['tabular-nums'],
  },
  selectedText: { color: colors.accent },
  invalidText: { color: colors.danger },
  frame: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
    paddingTop: 3,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  focused: { borderColor: colors.accent },
  warning: { borderColor: colors.warning },
  dashed: { borderStyle: 'dashed' },
  invalid: { borderColor: colors.danger },
  label: { flexShrink: 1 },
}));
