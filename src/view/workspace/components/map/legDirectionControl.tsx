import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/appText';
import { type Choice, SegmentedControl } from '../../../../components/segmentedControl';
import { useAppDispatch } from '../../../../hook/useStore';
import { commitChange } from '../../../../redux/editThunks';
import { getDrawnDirection, planExtendLeg } from '../../../../survey/elevationEdits';
import type { Leg } from '../../../../survey/networkTypes';
import type { ExtendDirection } from '../../../../survey/types';

const CHOICES: Choice<ExtendDirection>[] = [
  { value: 'left', label: 'Left' },
  { value: 'vertical', label: 'Vertical' },
  { value: 'right', label: 'Right' },
];

/** Sets the direction that a tree leg is drawn in, in the extended elevation. */
export function LegDirectionControl({ leg }: { leg: Leg }): ReactNode {
  const dispatch = useAppDispatch();
  const direction = getDrawnDirection(leg);
  const legName = `${leg.from.name}–${leg.to.name}`;

  function changeDirection(next: ExtendDirection): void {
    if (next !== direction) dispatch(commitChange(planExtendLeg(leg, next)));
  }

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText" numberOfLines={2} style={styles.name}>
        {`Leg\n${legName}`}
      </AppText>
      <View style={styles.control}>
        <SegmentedControl
          label={`Direction of ${legName}`}
          choices={CHOICES}
          value={direction}
          onChange={changeDirection}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: 76, paddingLeft: 10 },
  control: { flex: 1 },
});
