import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLL_PROPS } from '../../../../components/scrollColumn';
import { ShotRow, ShotTableHeader } from '../../../../components/shotRow';
import { useAppSelector } from '../../../../hook/useStore';
import { selectNetwork, selectSurvey } from '../../../../redux/selectors';
import { getShotWarnings } from '../../../../survey/shotReview';
import type { AppNavigation } from '../../../../types/routes';

const RECENT_SHOT_COUNT = 12;

/** The last shots, newest at the bottom, for reading back and correcting. */
export const RecentShots = memo(function RecentShots(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const shots = useAppSelector((state) => selectSurvey(state).shots);
  const network = useAppSelector(selectNetwork);
  const list = useRef<ScrollView>(null);

  if (shots.length === 0) return null;
  return (
    <View style={styles.table}>
      <ShotTableHeader units={network.options} />
      <ScrollView
        {...SCROLL_PROPS}
        ref={list}
        contentContainerStyle={styles.rows}
        onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
      >
        {shots.slice(-RECENT_SHOT_COUNT).map((shot) => (
          <ShotRow
            key={shot.id}
            shot={shot}
            options={network.options}
            warnings={getShotWarnings(network).get(shot.id)}
            onOpen={() => navigation.navigate('ShotEditor', { shotId: shot.id })}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  table: { flex: 1, gap: 6, paddingHorizontal: 3, paddingTop: 12, paddingBottom: 16 },
  rows: { gap: 6 },
});
