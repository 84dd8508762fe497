import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../../assets/theme';
import { ActionButton } from '../../../components/actionButton';
import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { Touchable } from '../../../components/touchable';
import { createStylesHook } from '../../../hook/useTheme';
import { describeSuspect } from '../../../survey/blunders/describeSuspect';
import type { Suspect } from '../../../survey/blunders/types';
import type { Units } from '../../../survey/types';

interface SuspectPanelProps {
  /** Most likely first. */
  suspects: readonly Suspect[];
  units: Units;
  closureTolPct: number;
  onOpenShot(shotId: string): void;
}

export function SuspectPanel(props: SuspectPanelProps): ReactNode {
  const { suspects, units, closureTolPct, onOpenShot } = props;
  const styles = useStyles();
  if (suspects.length === 0) {
    return (
      <View style={styles.panel}>
        <AppText variant="strong">No single mistake explains this gap</AppText>
        <AppText variant="caption" color="secondaryText">
          There may be more than one, or small errors that add up. Check the shots against your
          notes, or survey the loop again.
        </AppText>
      </View>
    );
  }

  const [first, ...others] = suspects.map((suspect) => ({
    shotId: suspect.shot.id,
    ...describeSuspect(suspect, units, closureTolPct),
  }));
  return (
    <View style={styles.panel}>
      <AppText variant="caption" color="secondaryText">
        Worth checking
      </AppText>
      <AppText variant="strong">{first.title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {first.explanation}
      </AppText>
      <ActionButton
        label="Open shot"
        variant="secondary"
        isCompact
        onPress={() => onOpenShot(first.shotId)}
        style={styles.button}
      />
      {others.length > 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.othersHeading}>
          Also possible
        </AppText>
      )}
      {others.map(({ shotId, title, explanation }, index) => (
        <Touchable
          key={shotId}
          aria-label={`${title}. ${explanation} Open shot`}
          onPress={() => onOpenShot(shotId)}
          style={[styles.other, index > 0 && styles.divider]}
        >
          <View style={styles.otherTexts}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {explanation}
            </AppText>
          </View>
          <Icon name="create-outline" size={20} color="secondaryText" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: 4, padding: 12, borderRadius: RADIUS, backgroundColor: colors.background },
  button: { marginTop: 4 },
  othersHeading: { marginTop: 8 },
  other: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  divider: { marginTop: 4, paddingTop: 8, borderTopWidth: 1, borderColor: colors.border },
  otherTexts: { flex: 1, gap: 2 },
}));
