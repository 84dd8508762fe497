import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/appText';
import { Card } from '../../../components/card';
import { computeDepthBands, type DepthBand } from '../../../survey/depthBands';
import type { Network } from '../../../survey/networkTypes';
import { formatNumber, formatSignedNumber } from '../../../survey/numberText';
import type { LengthUnit } from '../../../survey/types';
import { HorizontalBars, ROW_HEIGHT } from './horizontalBars';

function describeHeights({ top, bottom }: DepthBand, lengthUnit: LengthUnit): string {
  if (top === bottom) return 'Level';
  return `${formatSignedNumber(top, 0)} to ${formatSignedNumber(bottom, 0)} ${lengthUnit}`;
}

export function DepthChart({ network }: { network: Network }): ReactNode {
  const bands = useMemo(() => computeDepthBands(network), [network]);
  const [barsWidth, setBarsWidth] = useState(0);
  if (bands.length === 0) return null;

  const { lengthUnit } = network.options;
  const lengths = bands.map((band) => band.passageLength);
  const decimalCount = Math.max(...lengths) < 100 ? 1 : 0;
  const rows = bands.map((band) => ({
    heights: describeHeights(band, lengthUnit),
    length: `${formatNumber(band.passageLength, decimalCount)} ${lengthUnit}`,
  }));

  return (
    <Card>
      <AppText role="heading" variant="label">
        Passage length by depth
      </AppText>
      <AppText variant="caption" color="secondaryText">
        Above and below station {network.stations[0].name}
      </AppText>
      <View style={styles.chart}>
        <View>
          {rows.map(({ heights, length }) => (
            <View key={heights} accessible aria-label={`${heights}: ${length}`} style={styles.row}>
              <AppText variant="caption" color="secondaryText" isNumeric>
                {heights}
              </AppText>
            </View>
          ))}
        </View>
        <View
          aria-hidden
          testID="depth-bars"
          style={styles.bars}
          onLayout={({ nativeEvent }) => setBarsWidth(nativeEvent.layout.width)}
        >
          {barsWidth > 0 && <HorizontalBars values={lengths} width={barsWidth} />}
        </View>
        <View aria-hidden style={styles.lengths}>
          {rows.map(({ heights, length }) => (
            <View key={heights} style={styles.row}>
              <AppText variant="caption" isNumeric>
                {length}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 10, marginTop: 10 },
  row: { height: ROW_HEIGHT, justifyContent: 'center' },
  bars: { flex: 1 },
  lengths: { alignItems: 'flex-end' },
});
