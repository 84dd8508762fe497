import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../hook/useStore';
import { createStylesHook, useTheme } from '../../hook/useTheme';
import { selectSurveyInfo } from '../../redux/selectors';
import type { DraftCheck } from '../../survey/draftChecks';
import { findFirstInvalidField, getReadingFields, isNameField } from '../../survey/draftInput';
import type { Units } from '../../survey/types';
import { ANGLE_SYMBOL } from '../../survey/units';
import { SHOT_FIELD_LABELS, type ShotField } from '../../survey/validation';
import { ErrorCallout } from './errorCallout';
import { KeyRow } from './key';
import { DigitPad, LetterPad } from './keypads';
import { ModeKeys, SWAP_KEY_FLEX, SwapKey } from './modeKeys';
import { ShotInput } from './shotInput';
import type { ShotFormState } from './useShotForm';

interface ShotFormProps {
  form: ShotFormState;
  checks: readonly DraftCheck[];
  submitLabel: string;
  /** True for a full-height column at the right of the screen; false for a bar at its bottom. */
  isSidePanel: boolean;
  /** Shown above the fields of a side panel that has room, as on a tablet. */
  children?: ReactNode;
}

/** From this window width, in points, the form is a side panel. */
export const MIN_SIDE_PANEL_WINDOW_WIDTH = 600;

const PANEL_PADDING = 5;
const ROW_COUNT = 5;
const ROW_HEIGHT = { short: 54, tall: 56, side: 60 };
const MIN_TALL_WINDOW_HEIGHT = 700;
const NAME_FLEX = 1.4;
const NAME_ROW_FLEX = 2 * NAME_FLEX + SWAP_KEY_FLEX + 2;

const SHORT_LABELS: Record<ShotField, string> = {
  ...SHOT_FIELD_LABELS,
  inclination: 'Incl.',
  backAzimuth: 'Back az.',
  backInclination: 'Back incl.',
};

function getLabel(field: ShotField, hasBacksight: boolean, units: Units): string {
  if (hasBacksight || isNameField(field)) return SHORT_LABELS[field];
  const unit = field === 'length' ? units.lengthUnit : ANGLE_SYMBOL[units.angleUnit];
  return `${SHOT_FIELD_LABELS[field]} (${unit})`;
}

/** Returns the distance of a field's centre from the left edge, as a fraction of the row's width. */
function getFieldCenter(field: ShotField, hasBacksight: boolean): number {
  if (isNameField(field)) {
    const offset = field === 'fromName' ? 0 : NAME_FLEX + SWAP_KEY_FLEX;
    return (offset + NAME_FLEX / 2) / NAME_ROW_FLEX;
  }
  const fields = getReadingFields(hasBacksight);
  return (fields.indexOf(field) + 0.5) / fields.length;
}

/** The fields and the keypad of a shot. Its size depends only on the window, so keys never move. */
export function ShotForm(props: ShotFormProps): ReactNode {
  const { form, checks, submitLabel, isSidePanel, children } = props;
  const { draft, cursor, errors, pressKey } = form;
  const { isSplay, isSwapped, hasBacksight } = draft;
  const styles = useStyles();
  const isDaylight = useTheme().colorScheme === 'light';
  const units = useAppSelector(selectSurveyInfo);
  const bottomInset = useSafeAreaInsets().bottom;
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const rowHeight = isSidePanel ? ROW_HEIGHT.side : ROW_HEIGHT[isTall ? 'tall' : 'short'];

  const hasDigits = cursor.layer === 'digits';
  const errorField = cursor.field in errors ? cursor.field : findFirstInvalidField(errors);
  const errorMessage = errorField && errors[errorField];

  const renderInput = (field: ShotField): ReactNode => (
    <ShotInput
      key={field}
      field={field}
      label={getLabel(field, hasBacksight, units)}
      text={draft[field]}
      cursor={cursor.field === field ? cursor : undefined}
      error={errors[field]}
      hasWarning={checks.some((check) => check.fields?.includes(field))}
      disabledText={field === 'toName' && isSplay ? 'splay' : undefined}
      isNarrow={hasBacksight && !isNameField(field)}
      flex={isNameField(field) ? NAME_FLEX : 1}
      sendInput={form.sendInput}
      pressEnter={form.pressEnter}
    />
  );

  return (
    <View
      style={[
        styles.panel,
        isSidePanel ? styles.side : styles.bottom,
        isDaylight && styles.daylight,
        { paddingBottom: Math.max(bottomInset, PANEL_PADDING) },
      ]}
    >
      {isSidePanel && isTall && children}
      <View testID="shot-form" style={{ height: ROW_COUNT * rowHeight }}>
        <KeyRow>
          {renderInput('fromName')}
          <SwapKey isSwapped={isSwapped} isSplay={isSplay} pressKey={pressKey} />
          {renderInput('toName')}
          <ModeKeys
            layer={cursor.layer}
            isSplay={isSplay}
            hasBacksight={hasBacksight}
            pressKey={pressKey}
          />
        </KeyRow>
        {hasDigits ? (
          <>
            <KeyRow>{getReadingFields(hasBacksight).map(renderInput)}</KeyRow>
            <DigitPad
              isForName={isNameField(cursor.field)}
              submitLabel={submitLabel}
              pressKey={pressKey}
              onSubmit={form.submit}
            />
          </>
        ) : (
          <LetterPad isLowerCase={cursor.layer === 'lowerCase'} pressKey={pressKey} />
        )}
        {hasDigits && errorField && errorMessage && (
          <ErrorCallout
            message={errorMessage}
            fieldCenter={getFieldCenter(errorField, hasBacksight)}
            isBelowField={isNameField(errorField)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: PANEL_PADDING, borderColor: colors.border, backgroundColor: colors.background },
  bottom: { borderTopWidth: 1 },
  side: { width: 360, justifyContent: 'flex-end', borderLeftWidth: 1 },
  // White keys need a darker ground than the daylight background.
  daylight: { backgroundColor: colors.barBackground },
}));
