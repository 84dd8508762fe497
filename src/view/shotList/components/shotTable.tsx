import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../assets/theme';
import { SCROLL_PROPS } from '../../../components/scrollColumn';
import { ShotRow, ShotTableHeader } from '../../../components/shotRow';
import type { Network } from '../../../survey/networkTypes';
import { getShotWarnings } from '../../../survey/shotReview';
import type { Shot } from '../../../survey/types';

interface ShotTableProps {
  shots: readonly Shot[];
  network: Network;
  onOpen(shot: Shot): void;
  onDelete(shot: Shot): void;
}

export function ShotTable({ shots, network, onOpen, onDelete }: ShotTableProps): ReactNode {
  const warningsById = getShotWarnings(network);
  return (
    <View style={styles.table}>
      <ShotTableHeader units={network.options} />
      <FlashList
        {...SCROLL_PROPS}
        testID="shot-table"
        data={shots}
        keyExtractor={(shot) => shot.id}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item: shot }) => (
          <View style={styles.row}>
            <ShotRow
              shot={shot}
              options={network.options}
              warnings={warningsById.get(shot.id)}
              onOpen={onOpen}
              onDelete={onDelete}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, gap: 6 },
  // The last row scrolls clear of the notice.
  content: { paddingBottom: MIN_TOUCH_SIZE + 20 },
  row: { paddingBottom: 6 },
});
