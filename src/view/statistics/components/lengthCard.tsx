import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/appText';
import { Card } from '../../../components/card';
import { IconMessage } from '../../../components/iconMessage';
import type { Network } from '../../../survey/networkTypes';
import { formatCount, formatNumber } from '../../../survey/numberText';
import { getStatistics, type Statistics } from '../../../survey/statistics';
import { convertLength } from '../../../survey/units';

/** For example "12 stations · 18 shots, 6 of them splays". */
function describeCounts({ stationCount, shotCount, splayCount }: Statistics): string {
  const counts = `${formatCount(stationCount, 'station')} · ${formatCount(shotCount, 'shot')}`;
  if (splayCount === 0) return `${counts}, no splays`;
  if (splayCount === 1) return `${counts}, 1 of them a splay`;
  return `${counts}, ${formatNumber(splayCount, 0)} of them splays`;
}

export function LengthCard({ network }: { network: Network }): ReactNode {
  const statistics = getStatistics(network);
  const { lengthUnit } = network.options;
  const length = formatNumber(convertLength(statistics.totalLength, 'm', lengthUnit), 1);
  const disconnectedCount = network.stations.length - network.connectedStations.length;
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`Surveyed length: ${length} ${lengthUnit}`}>
        <AppText variant="caption" color="secondaryText">
          Surveyed length
        </AppText>
        <AppText variant="display" color="accent" isNumeric numberOfLines={1} adjustsFontSizeToFit>
          {length}
          <AppText variant="title" color="accent">
            {` ${lengthUnit}`}
          </AppText>
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        {describeCounts(statistics)}
      </AppText>
      {disconnectedCount > 0 && (
        <View style={styles.note}>
          <IconMessage
            icon="warning"
            color="warning"
            message={`${formatCount(disconnectedCount, 'disconnected station')}: counted here, but left out of the figures below.`}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  note: { marginTop: 8 },
});
