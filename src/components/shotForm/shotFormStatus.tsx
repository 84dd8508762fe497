import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../assets/theme';
import { useAnnouncement } from '../../hook/useAnnouncement';
import { useAppSelector } from '../../hook/useStore';
import { createStylesHook } from '../../hook/useTheme';
import { selectNetwork } from '../../redux/selectors';
import type { ShotDraft } from '../../survey/draft';
import type { DraftCheck } from '../../survey/draftChecks';
import { getSeriesPrefix, isNameField, isTextSelected } from '../../survey/draftInput';
import type { Network } from '../../survey/networkTypes';
import { findStationHints } from '../../survey/stationNames';
import { AppText } from '../appText';
import { Icon } from '../icon';
import { SCROLL_PROPS } from '../scrollColumn';
import { Touchable } from '../touchable';
import type { ShotFormState } from './useShotForm';

interface ShotFormStatusProps {
  form: ShotFormState;
  checks: readonly DraftCheck[];
}

const MAX_HINT_COUNT = 8;
/** A longer name may not fit in its field. */
const MAX_LEGIBLE_NAME_LENGTH = 8;
const CHECK_ICONS = {
  info: 'information-circle-outline',
  passed: 'checkmark-circle',
  warning: 'warning',
} as const;
const CHECK_COLORS = { info: 'text', passed: 'accent', warning: 'warning' } as const;

/** A selected name offers its whole series. The other end of the shot is never offered. */
function findHints(form: ShotFormState, network: Network): string[] {
  const { draft, cursor } = form;
  if (!isNameField(cursor.field)) return [];
  const text = draft[cursor.field];
  const otherName = cursor.field === 'toName' ? draft.fromName : draft.toName;
  const prefix = isTextSelected(form) ? getSeriesPrefix(text) : text;
  const hints = findStationHints(prefix, network, MAX_HINT_COUNT).filter(
    (name) => name !== otherName,
  );
  // A hint that only repeats the field would cover the map for nothing.
  return hints.every((name) => name === text) ? [] : hints;
}

function describeLongNames({ fromName, toName, isSplay }: ShotDraft): string | null {
  const names = [fromName, isSplay ? 'splay' : toName];
  return names.some((name) => name.length > MAX_LEGIBLE_NAME_LENGTH)
    ? names.join(' →\u00A0')
    : null;
}

/** The strip above a shot form: its checks, its names if they are long, and the station hints. */
export function ShotFormStatus({ form, checks }: ShotFormStatusProps): ReactNode {
  const styles = useStyles();
  const hints = findHints(form, useAppSelector(selectNetwork));
  const longNames = describeLongNames(form.draft);
  useAnnouncement(checks.find((check) => check.level === 'warning')?.message);

  if (checks.length === 0 && hints.length === 0 && longNames === null) return null;
  return (
    <View style={styles.strip}>
      {checks.map(({ level, message }) => (
        <View key={message} style={styles.check}>
          <Icon name={CHECK_ICONS[level]} size={17} color={CHECK_COLORS[level]} />
          <AppText variant="label" color={CHECK_COLORS[level]} isNumeric style={styles.message}>
            {message}
          </AppText>
        </View>
      ))}
      {longNames !== null && (
        <AppText variant="caption" color="secondaryText">
          {longNames}
        </AppText>
      )}
      {hints.length > 0 && (
        <ScrollView {...SCROLL_PROPS} horizontal contentContainerStyle={styles.hints}>
          {hints.map((name) => (
            <Touchable
              key={name}
              aria-label={`Station ${name}`}
              onPress={() => form.pressKey({ type: 'chooseHint', name })}
              style={styles.hint}
            >
              <AppText variant="strong">{name}</AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { gap: 6, padding: 8, backgroundColor: colors.surface },
  check: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  message: { flex: 1 },
  hints: { gap: 6 },
  hint: {
    minWidth: 60,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
}));
