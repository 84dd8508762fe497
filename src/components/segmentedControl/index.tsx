import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../assets/theme';
import { createStylesHook, useTheme } from '../../hook/useTheme';
import { AppText } from '../appText';
import { Touchable } from '../touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** A `pill` floats over the map; a `field` fills the width of a form. */
  variant?: 'pill' | 'field';
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, choices, value, onChange, variant = 'field' } = props;
  const styles = useStyles();
  const { isRed } = useTheme();
  const isPill = variant === 'pill';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[variant]]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              isPill ? styles.pillSegment : styles.fieldSegment,
              isSelected && styles.selected,
              isSelected && isRed && styles.outlined,
            ]}
          >
            <AppText variant="strong" color={isSelected ? 'accent' : 'secondaryText'}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', borderWidth: 1, backgroundColor: colors.surface },
  pill: { padding: 1, borderRadius: MIN_TOUCH_SIZE, borderColor: colors.border },
  field: { padding: 4, borderRadius: RADIUS, borderColor: colors.surfaceBorder },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  pillSegment: { paddingHorizontal: 15, borderRadius: MIN_TOUCH_SIZE },
  fieldSegment: { flex: 1, paddingHorizontal: 4, borderRadius: RADIUS - 3 },
  selected: { backgroundColor: colors.barBackground },
  // Red mode has one text colour, so the selection needs a shape of its own.
  outlined: { borderColor: colors.accent },
}));
