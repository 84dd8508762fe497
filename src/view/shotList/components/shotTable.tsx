import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../assets/theme';
import { RoundButton } from '../../../components/roundButton';
import { SCROLL_PROPS } from '../../../components/scrollColumn';
import { ShotRow, ShotTableHeader } from '../../../components/shotRow';
import { createStylesHook } from '../../../hook/useTheme';
import type { Network } from '../../../survey/networkTypes';
import { getShotWarnings } from '../../../survey/shotReview';
import type { Shot } from '../../../survey/types';

interface ShotTableProps {
  shots: readonly Shot[];
  network: Network;
  onOpen(shot: Shot): void;
  onDelete(shot: Shot): void;
}

/** A shorter list is quick to scroll by hand. */
const MIN_JUMP_ROW_COUNT = 30;

export function ShotTable({ shots, network, onOpen, onDelete }: ShotTableProps): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Shot>>(null);
  const [isNearEnd, setIsNearEnd] = useState(false);
  const warningsById = getShotWarnings(network);

  return (
    <View style={styles.table}>
      <ShotTableHeader units={network.options} />
      <FlashList
        {...SCROLL_PROPS}
        ref={list}
        testID="shot-table"
        data={shots}
        keyExtractor={(shot) => shot.id}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setIsNearEnd(contentSize.height - contentOffset.y < 2 * layoutMeasurement.height)
        }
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
      {shots.length >= MIN_JUMP_ROW_COUNT && (
        <View style={styles.jumpButton}>
          <RoundButton
            icon={isNearEnd ? 'arrow-up' : 'arrow-down'}
            iconColor="accent"
            label={isNearEnd ? 'Go to the first shot' : 'Go to the last shot'}
            onPress={() => list.current?.scrollToIndex({ index: isNearEnd ? 0 : shots.length - 1 })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { flex: 1, gap: 6 },
  // The last row scrolls clear of the jump button and the notice.
  content: { paddingBottom: MIN_TOUCH_SIZE + 20 },
  row: { paddingBottom: 6 },
  // The rim separates the button from the rows, which have the same fill.
  jumpButton: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    padding: 2,
    borderRadius: MIN_TOUCH_SIZE,
    backgroundColor: colors.accent,
  },
}));
