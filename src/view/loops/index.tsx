import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../assets/theme';
import { AppText } from '../../components/appText';
import { EmptyState } from '../../components/emptyState';
import { Header } from '../../components/header';
import { NoticeBar } from '../../components/noticeBar';
import { Screen, screenStyles } from '../../components/screen';
import { SCROLL_PROPS } from '../../components/scrollColumn';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { highlightChanged } from '../../redux/mapSlice';
import { selectNetwork } from '../../redux/selectors';
import { getLoopId, getLoops, type Loop } from '../../survey/loops';
import type { ScreenProps } from '../../types/routes';
import { LoopListItem } from './components/loopListItem';
import { StationsDialog } from './components/stationsDialog';
import { summarizeLoops } from './summarizeLoops';

export function LoopsScreen({ navigation }: ScreenProps<'Loops'>): ReactNode {
  const dispatch = useAppDispatch();
  const network = useAppSelector(selectNetwork);
  const closureTolPct = useAppSelector((state) => state.settings.closureTolPct);
  const [dialogLoop, setDialogLoop] = useState<Loop | null>(null);
  const loops = useMemo(
    () => [...getLoops(network)].sort((first, second) => second.errorPct - first.errorPct),
    [network],
  );

  function showOnMap(loop: Loop): void {
    dispatch(highlightChanged({ kind: 'loop', id: getLoopId(loop) }));
    navigation.popTo('Workspace');
  }

  return (
    <Screen>
      <Header title="Loops" hasMenu />
      {loops.length === 0 ? (
        <EmptyState
          icon="sync-outline"
          title="No loops yet"
          message="To close a loop, enter a station that you have already surveyed as a shot’s To. How well it closes shows here."
          buttons={[{ label: 'Back to the map', onPress: () => navigation.popTo('Workspace') }]}
        />
      ) : (
        <FlashList
          {...SCROLL_PROPS}
          data={loops}
          keyExtractor={getLoopId}
          // A corrected loop moves down the list, and the view must not follow it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={[screenStyles.column, styles.row]}>
              <AppText variant="caption" color="secondaryText">
                {summarizeLoops(loops, closureTolPct)}
              </AppText>
            </View>
          }
          renderItem={({ item }) => (
            <View style={[screenStyles.column, styles.row]}>
              <LoopListItem
                loop={item}
                network={network}
                closureTolPct={closureTolPct}
                onShowOnMap={showOnMap}
                onShowStations={setDialogLoop}
                onOpenShot={(shotId) => navigation.navigate('ShotEditor', { shotId })}
              />
            </View>
          )}
        />
      )}
      <View style={[screenStyles.column, styles.notice]}>
        <NoticeBar />
      </View>
      {dialogLoop && <StationsDialog loop={dialogLoop} onClose={() => setDialogLoop(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 6, paddingBottom: GUTTER },
  row: { paddingBottom: 12 },
  notice: { paddingBottom: 8 },
});
