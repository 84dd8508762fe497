import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/emptyState';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { ScrollColumn } from '../../components/scrollColumn';
import { useAppSelector } from '../../hook/useStore';
import { selectNetwork } from '../../redux/selectors';
import { isAboveTolerance } from '../../survey/loops';
import type { Network } from '../../survey/networkTypes';
import { formatNumber } from '../../survey/numberText';
import { getStatistics } from '../../survey/statistics';
import { convertLength } from '../../survey/units';
import type { ScreenProps } from '../../types/routes';
import { DepthChart } from './components/depthChart';
import { FigureCard } from './components/figureCard';
import { LengthCard } from './components/lengthCard';

/** From this distance on, a figure drops its decimal to fit half the screen's width. */
const MIN_WHOLE_DISTANCE = 1000;

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>): ReactNode {
  const network = useAppSelector(selectNetwork);
  return (
    <Screen>
      <Header title="Statistics" hasMenu />
      {network.stations.length === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title="No shots yet"
          message="Add a shot, and the length, depth and extent of the cave show here."
          buttons={[{ label: 'Back to the map', onPress: () => navigation.popTo('Workspace') }]}
        />
      ) : (
        <StatisticsCards network={network} />
      )}
    </Screen>
  );
}

function StatisticsCards({ network }: { network: Network }): ReactNode {
  const closureTolPct = useAppSelector((state) => state.settings.closureTolPct);
  const statistics = getStatistics(network);
  const { lengthUnit } = network.options;
  const hasBadLoop = isAboveTolerance(statistics.worstClosurePct ?? 0, closureTolPct);

  function renderDistance(label: string, metres: number): ReactNode {
    const distance = convertLength(metres, 'm', lengthUnit);
    const value = formatNumber(distance, distance < MIN_WHOLE_DISTANCE ? 1 : 0);
    return <FigureCard label={label} value={value} unit={lengthUnit} />;
  }

  function renderClosure(label: string, errorPct: number | null, warning?: string): ReactNode {
    if (errorPct === null) return <FigureCard label={label} value={null} />;
    return (
      <FigureCard label={label} value={formatNumber(errorPct, 2)} unit="%" warning={warning} />
    );
  }

  return (
    <ScrollColumn>
      <LengthCard network={network} />
      <View style={styles.row}>
        {renderDistance('Depth range', statistics.depthRange)}
        <FigureCard label="Loops" value={formatNumber(statistics.loopCount, 0)} />
      </View>
      <View style={styles.row}>
        {renderDistance('Extent E–W', statistics.extentEastWest)}
        {renderDistance('Extent N–S', statistics.extentNorthSouth)}
      </View>
      <View style={styles.row}>
        {renderClosure('Mean closure', statistics.meanClosurePct)}
        {renderClosure(
          'Worst closure',
          statistics.worstClosurePct,
          hasBadLoop ? 'above tolerance' : undefined,
        )}
      </View>
      <DepthChart network={network} />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 } });
