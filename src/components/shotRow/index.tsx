import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../assets/theme';
import { hasOmittedAzimuth, resolveReadings } from '../../survey/backsights';
import { formatNumber, formatSignedNumber } from '../../survey/numberText';
import type { Shot, Units } from '../../survey/types';
import { ANGLE_SYMBOL, FULL_TURN } from '../../survey/units';
import type { ReductionOptions } from '../../survey/vectors';
import { AppText, type AppTextProps } from '../appText';
import { useCardStyles } from '../card';
import { IconMessage } from '../iconMessage';
import { Touchable } from '../touchable';

interface ShotRowProps {
  shot: Shot;
  options: ReductionOptions;
  warnings: readonly string[] | undefined;
  onOpen(shot: Shot): void;
  onDelete?(shot: Shot): void;
}

/** Longer names get a line of their own above the readings. */
const MAX_INLINE_NAME_LENGTH = 5;
const AVERAGE_NOTE = 'Average of forward and back';

function Cells({ texts, ...textProps }: AppTextProps & { texts: string[] }): ReactNode {
  return (
    <View style={styles.cells}>
      {COLUMN_STYLES.map((style, index) => (
        <AppText key={index} numberOfLines={1} adjustsFontSizeToFit style={style} {...textProps}>
          {texts[index]}
        </AppText>
      ))}
    </View>
  );
}

export function ShotTableHeader({ units }: { units: Units }): ReactNode {
  const angle = ANGLE_SYMBOL[units.angleUnit];
  const texts = ['From', 'To', `Length ${units.lengthUnit}`, `Azim. ${angle}`, `Incl. ${angle}`];
  return (
    <View aria-hidden style={styles.header}>
      <Cells texts={texts} variant="small" color="secondaryText" />
    </View>
  );
}

/** One shot with the readings that the app uses, and why it is highlighted if it is. */
export const ShotRow = memo(function ShotRow(props: ShotRowProps): ReactNode {
  const { shot, options, warnings = [], onOpen, onDelete } = props;
  const cardStyles = useCardStyles();
  const resolved = resolveReadings(shot, options.angleUnit, options);
  const isAveraged = resolved.status === 'ok' && resolved.comparisons.length > 0;
  // An azimuth just short of north rounds up to a full turn, which is not a valid reading.
  const roundedAzimuth = Number(resolved.azimuth.toFixed(1)) % FULL_TURN[options.angleUnit];

  const names = [shot.fromName, shot.toName ?? 'splay'];
  const length = formatNumber(shot.length, 2);
  const azimuth = hasOmittedAzimuth(shot, options.angleUnit)
    ? '–'
    : formatNumber(roundedAzimuth, 1);
  const inclination = formatSignedNumber(resolved.inclination, 1);
  const hasLongName = names.some((name) => name.length > MAX_INLINE_NAME_LENGTH);
  const color = shot.toName === null ? 'secondaryText' : 'text';
  const accessibleName = [
    names.join(' to '),
    `length ${length} ${options.lengthUnit}`,
    `azimuth ${azimuth}`,
    `inclination ${inclination}`,
    ...(isAveraged ? [AVERAGE_NOTE] : []),
    ...warnings,
  ].join(', ');

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onOpen(shot)}
      onLongPress={onDelete && (() => onDelete(shot))}
      style={[
        cardStyles.card,
        styles.row,
        warnings.length > 0 && [cardStyles.warning, styles.highlighted],
      ]}
    >
      {hasLongName && (
        <AppText variant="label" color={color}>
          {names.join(' →\u00A0')}
        </AppText>
      )}
      <Cells
        texts={[...(hasLongName ? ['', ''] : names), length, azimuth, inclination]}
        variant={shot.toName === null ? 'body' : 'strong'}
        color={color}
        isNumeric
      />
      {isAveraged && (
        <IconMessage icon="swap-horizontal-outline" color="secondaryText" message={AVERAGE_NOTE} />
      )}
      {warnings.map((warning) => (
        <IconMessage key={warning} icon="warning" color="warning" message={warning} />
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 4,
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 7,
    paddingLeft: 12,
    paddingRight: 12,
  },
  // The wider edge must not shift the columns.
  highlighted: { paddingLeft: 9 },
  header: { paddingHorizontal: 13 },
  cells: { flexDirection: 'row' },
  // A wide reading takes its room from the names, so that no digit is cut off.
  name: { flex: 1 },
  length: { minWidth: '23%', paddingLeft: 7, textAlign: 'right' },
  angle: { minWidth: '21%', paddingLeft: 7, textAlign: 'right' },
});

const COLUMN_STYLES = [styles.name, styles.name, styles.length, styles.angle, styles.angle];
