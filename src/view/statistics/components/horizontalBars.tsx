import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '../../../hook/useTheme';

export const ROW_HEIGHT = 32;
const BAR_THICKNESS = 20;
const BAR_SPACING = ROW_HEIGHT - BAR_THICKNESS;

interface HorizontalBarsProps {
  /** One bar for each row, from the top down. The largest value spans `width`. */
  values: number[];
  width: number;
}

/**
 * Draws a column chart turned a quarter turn. The library's own `horizontal` mode shifts the chart
 * by offsets that depend on its size, so its bars cannot be aligned with rows of text.
 */
export function HorizontalBars({ values, width }: HorizontalBarsProps): ReactNode {
  const { colors } = useTheme();
  const height = values.length * ROW_HEIGHT;
  // The turn is about the centre. Half a spacing more centres each bar in its row.
  const left = (width - height) / 2;
  const top = BAR_SPACING / 2 - left;
  return (
    <View style={[styles.chart, { width: height, height: width, left, top }]}>
      <BarChart
        data={values.map((value) => ({ value }))}
        maxValue={Math.max(...values)}
        width={height}
        height={width}
        barWidth={BAR_THICKNESS}
        spacing={BAR_SPACING}
        initialSpacing={0}
        endSpacing={0}
        barBorderRadius={4}
        minHeight={2}
        frontColor={colors.accent}
        hideAxesAndRules
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '90deg' }] },
});
