import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { MIN_SIDE_PANEL_WINDOW_WIDTH } from '../../components/shotForm';
import { useAppSelector } from '../../hook/useStore';
import type { RootState } from '../../redux/rootReducer';
import { selectNetwork, selectSurveyInfo } from '../../redux/selectors';
import { formatCount, formatLength } from '../../survey/numberText';
import { getTotalLength } from '../../survey/statistics';
import { SurveyMap } from './components/map';
import { ShotEntryPanel, ShotEntryProvider, ShotEntryStatus } from './components/shotEntry';
import { SketchToolbar } from './components/sketch/sketchToolbar';

function selectSubtitle(state: RootState): string {
  if (state.map.isSketching) return `Sketch · ${state.map.view}`;
  const network = selectNetwork(state);
  const length = formatLength(getTotalLength(network), network.options.lengthUnit);
  return `${formatCount(network.stations.length, 'station')} · ${length}`;
}

export function WorkspaceScreen(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const name = useAppSelector((state) => selectSurveyInfo(state).name);
  const subtitle = useAppSelector(selectSubtitle);
  const hasSidePanel = useWindowDimensions().width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const isSketching = useAppSelector((state) => state.map.isSketching);
  const insets = useSafeAreaInsets();
  const isMapAtBottomEdge = isSketching || hasSidePanel;

  return (
    <Screen hasBottomBar>
      <ShotEntryProvider>
        <View style={[styles.fill, hasSidePanel && styles.row]}>
          <View style={styles.fill}>
            <Header title={name} subtitle={subtitle} hasMenu />
            <SurveyMap
              footer={isSketching ? <SketchToolbar /> : <ShotEntryStatus />}
              bottomInset={isMapAtBottomEdge ? insets.bottom : 0}
            />
          </View>
          {!isSketching && <ShotEntryPanel isBesideMap={hasSidePanel} />}
        </View>
      </ShotEntryProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
