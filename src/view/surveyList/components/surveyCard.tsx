import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/appText';
import { useCardStyles } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { StrokePath } from '../../../components/strokePath';
import { Thumbnail } from '../../../components/thumbnail';
import { Touchable } from '../../../components/touchable';
import type { SurveyListing } from '../../../db/repository';
import { useAppSelector } from '../../../hook/useStore';
import { createStylesHook, useTheme } from '../../../hook/useTheme';
import { isAboveTolerance } from '../../../survey/loops';
import { formatCount, formatLength } from '../../../survey/numberText';

interface SurveyCardProps {
  listing: SurveyListing;
  /** Marks the survey that the last import stored. */
  isImported: boolean;
  onPress(): void;
}

export function SurveyCard({ listing, isImported, onPress }: SurveyCardProps): ReactNode {
  const { info, summary } = listing;
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const closureTolPct = useAppSelector((state) => state.settings.closureTolPct);

  const date = format(parseISO(info.date), 'd MMM yyyy');
  const length = formatLength(summary.totalLengthMetres, info.lengthUnit);
  const figures = `${formatCount(summary.stationCount, 'station')} · ${length}`;
  const badLoopCount = summary.loopErrorPcts.filter((errorPct) =>
    isAboveTolerance(errorPct, closureTolPct),
  ).length;
  const badLoops = badLoopCount > 0 && formatCount(badLoopCount, 'loop');
  const label = [
    info.name,
    info.caveName,
    date,
    figures,
    badLoops && `${badLoops} above tolerance`,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[cardStyles.card, styles.card, isImported && styles.importedCard]}
    >
      <SurveyThumbnail path={summary.thumbnailPath} />
      <View style={styles.details}>
        {isImported && (
          <AppText variant="small" color="accent">
            Just imported
          </AppText>
        )}
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {info.name}
          </AppText>
          {badLoops && (
            <View style={styles.chip}>
              <Icon name="warning" size={12} color="warning" />
              <AppText variant="small" color="warning" isNumeric>
                {badLoops}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.captionRow}>
          {!!info.caveName && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.cave}>
              {`${info.caveName} ·`}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {date}
          </AppText>
        </View>
        <AppText variant="label" isNumeric>
          {figures}
        </AppText>
      </View>
    </Touchable>
  );
}

function SurveyThumbnail({ path }: { path: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <Thumbnail>
        <StrokePath data={path} color={colors.accent} width={1.5} />
      </Thumbnail>
      {path === '' && (
        <View style={styles.placeholder}>
          <Icon name="compass-outline" size={30} color="splay" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 11 },
  importedCard: { borderColor: colors.accent },
  details: { flex: 1, gap: 3 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.warning,
  },
  captionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  cave: { maxWidth: '100%' },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
