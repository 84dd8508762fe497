import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { Card, useCardStyles } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Touchable } from '../../../components/touchable';
import { findSuspects } from '../../../survey/blunders/findSuspects';
import { isAboveTolerance, type Loop } from '../../../survey/loops';
import type { Network } from '../../../survey/networkTypes';
import { formatCount, formatLength, formatPercent } from '../../../survey/numberText';
import { LoopThumbnail } from './loopThumbnail';
import { MisclosureRow } from './misclosureRow';
import { SuspectPanel } from './suspectPanel';

interface LoopListItemProps {
  loop: Loop;
  network: Network;
  closureTolPct: number;
  onShowOnMap(loop: Loop): void;
  onShowStations(loop: Loop): void;
  onOpenShot(shotId: string): void;
}

/** A longer list of station names is cut to one line, and a button shows all of it. */
const MAX_STATION_TEXT_LENGTH = 48;

/** The list mounts only the items on screen, so only their suspects are computed. */
export function LoopListItem(props: LoopListItemProps): ReactNode {
  const { loop, network, closureTolPct, onShowOnMap, onShowStations, onOpenShot } = props;
  const cardStyles = useCardStyles();
  const suspects = useMemo(
    () => findSuspects(loop, network, closureTolPct),
    [loop, network, closureTolPct],
  );
  const { lengthUnit } = network.options;
  const isBad = isAboveTolerance(loop.errorPct, closureTolPct);
  const color = isBad ? 'warning' : 'accent';
  const percent = formatPercent(loop.errorPct);
  // A no-break space keeps the unit with its number where the line wraps.
  const length = formatLength(loop.length, lengthUnit).replace(' ', '\u00A0');
  const gap = `${formatLength(loop.misTotal, lengthUnit, 2)} in ${length}`;
  const stationText = loop.stations.map(({ name }) => name).join(' ');
  const stationCount = formatCount(loop.stations.length, 'station');
  const isStationTextCut = stationText.length > MAX_STATION_TEXT_LENGTH;
  const status = `${percent}, ${isBad ? 'above' : 'within'} tolerance`;

  return (
    <Card style={[styles.card, isBad && cardStyles.warning]}>
      <Touchable
        aria-label={`Loop ${status}, ${gap}, ${isStationTextCut ? stationCount : stationText}. Show on map`}
        onPress={() => onShowOnMap(loop)}
        style={styles.summary}
      >
        <LoopThumbnail loop={loop} color={color} suspectShot={suspects.at(0)?.shot} />
        <View style={styles.texts}>
          <View style={styles.percent}>
            <Icon name={isBad ? 'warning' : 'checkmark-circle'} size={20} color={color} />
            <AppText variant="figure" color={color} isNumeric>
              {percent}
            </AppText>
          </View>
          <AppText variant="label" isNumeric>
            {gap}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={isStationTextCut ? 1 : undefined}
          >
            {stationText}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="secondaryText" />
      </Touchable>
      <MisclosureRow closure={loop} lengthUnit={lengthUnit} />
      {isBad && (
        <SuspectPanel
          suspects={suspects}
          units={network.options}
          closureTolPct={closureTolPct}
          onOpenShot={onOpenShot}
        />
      )}
      {isStationTextCut && (
        <Touchable
          aria-label={`Show all ${stationCount}`}
          onPress={() => onShowStations(loop)}
          style={styles.stationsButton}
        >
          <Icon name="list-outline" size={18} />
          <AppText variant="label">Show all {stationCount}</AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  percent: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stationsButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginVertical: -10,
  },
});
