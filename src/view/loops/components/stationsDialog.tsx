import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/appText';
import { Dialog } from '../../../components/dialog';
import type { Loop } from '../../../survey/loops';
import { formatCount } from '../../../survey/numberText';

/** Lists every station of a loop in order, back round to the first. */
export function StationsDialog({ loop, onClose }: { loop: Loop; onClose(): void }): ReactNode {
  const names = [...loop.stations, loop.stations[0]].map(({ name }) => name);
  return (
    <Dialog
      title={`Loop of ${formatCount(loop.stations.length, 'station')}`}
      buttons={[{ label: 'Close', variant: 'secondary', onPress: onClose }]}
      onDismiss={onClose}
    >
      <AppText style={styles.names}>{names.join('\u00A0→ ')}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({ names: { lineHeight: 26 } });
