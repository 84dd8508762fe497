import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { SCROLL_PROPS } from '../../../components/scrollColumn';
import { Touchable } from '../../../components/touchable';
import { createStylesHook } from '../../../hook/useTheme';
import { formatNumber } from '../../../survey/numberText';
import type { ShotFilter } from '../../../survey/shotReview';
import type { Shot } from '../../../survey/types';

interface FilterChipsProps {
  shotsByFilter: Record<ShotFilter, readonly Shot[]>;
  value: ShotFilter;
  onChange(filter: ShotFilter): void;
}

const FILTERS: { filter: ShotFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'legs', label: 'Legs' },
  { filter: 'warnings', label: 'Warnings' },
];

export function FilterChips({ shotsByFilter, value, onChange }: FilterChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      {...SCROLL_PROPS}
      horizontal
      role="radiogroup"
      aria-label="Shots to show"
      style={styles.group}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map(({ filter, label }) => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === value}
          onPress={() => onChange(filter)}
          style={[styles.chip, filter === value && styles.selected]}
        >
          <AppText variant="strong" color={filter === value ? 'accent' : 'secondaryText'}>
            {`${label} ${formatNumber(shotsByFilter[filter].length, 0)}`}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexGrow: 0 },
  chips: { gap: 6 },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { paddingHorizontal: 11, borderWidth: 2, borderColor: colors.accent },
}));
