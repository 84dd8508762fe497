import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../assets/theme';
import type { ActionButtonProps } from '../../../components/actionButton';
import { AppText } from '../../../components/appText';
import { Dialog } from '../../../components/dialog';
import { createStylesHook } from '../../../hook/useTheme';
import { canKeepNumbers, type UnitChangeMode } from '../../../survey/infoEdits';
import { formatCount, formatTrimmedNumber } from '../../../survey/numberText';
import type { Readings, Survey, Units } from '../../../survey/types';
import { ANGLE_SYMBOL, convertReadings } from '../../../survey/units';

interface UnitChangeDialogProps {
  /** Has at least one shot. */
  survey: Survey;
  newUnits: Units;
  onConfirm(mode: UnitChangeMode): void;
  onCancel(): void;
}

function formatReadings({ length, azimuth }: Readings, { lengthUnit, angleUnit }: Units): string {
  const angle = formatTrimmedNumber(azimuth, 1) + ANGLE_SYMBOL[angleUnit];
  return `${formatTrimmedNumber(length, 2)} ${lengthUnit} at ${angle}`;
}

export function UnitChangeDialog(props: UnitChangeDialogProps): ReactNode {
  const { survey, newUnits, onConfirm, onCancel } = props;
  const [firstShot] = survey.shots;
  const before = formatReadings(firstShot, survey.info);
  const converted = formatReadings(convertReadings(firstShot, survey.info, newUnits), newUnits);
  const isKeepAllowed = canKeepNumbers(survey, newUnits);

  const convert: ActionButtonProps = { label: 'Convert', onPress: () => onConfirm('convert') };
  const cancel: ActionButtonProps = { label: 'Cancel', variant: 'secondary', onPress: onCancel };
  const keep: ActionButtonProps = {
    label: 'Keep the numbers',
    variant: 'secondary',
    onPress: () => onConfirm('keepNumbers'),
  };
  return (
    <Dialog
      title="Change the units?"
      buttons={isKeepAllowed ? [convert, keep, cancel] : [cancel, convert]}
      onDismiss={onCancel}
    >
      <Outcome
        explanation={`Convert ${formatCount(survey.shots.length, 'shot')}, and the cave stays as it is.`}
        example={`${before} → ${converted}`}
      />
      {isKeepAllowed && (
        <Outcome
          explanation="Keep the numbers if you began the survey in the wrong units."
          example={`${before} → ${formatReadings(firstShot, newUnits)}`}
        />
      )}
    </Dialog>
  );
}

function Outcome({ explanation, example }: { explanation: string; example: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.outcome}>
      <AppText variant="caption" color="secondaryText">
        {explanation}
      </AppText>
      <AppText variant="label" isNumeric>
        {example}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  outcome: { gap: 4, padding: 12, borderRadius: RADIUS, backgroundColor: colors.background },
}));
