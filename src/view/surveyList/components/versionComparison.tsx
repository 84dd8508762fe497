import { format, isAfter } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import type { SurveyListing } from '../../../db/repository';
import { createStylesHook } from '../../../hook/useTheme';
import { formatCount } from '../../../survey/numberText';
import type { Survey, SurveyInfo } from '../../../survey/types';

interface VersionComparisonProps {
  existing: SurveyListing;
  imported: Survey;
}

/** Shows the stored version of a survey above the version in a transfer file. */
export function VersionComparison({ existing, imported }: VersionComparisonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.versions}>
      <Version
        source="On this phone"
        info={existing.info}
        shotCount={existing.summary.shotCount}
        isNewer={isAfter(existing.info.updatedAt, imported.info.updatedAt)}
      />
      <Version
        source="In the file"
        info={imported.info}
        shotCount={imported.shots.length}
        isNewer={isAfter(imported.info.updatedAt, existing.info.updatedAt)}
      />
    </View>
  );
}

interface VersionProps {
  source: string;
  info: SurveyInfo;
  shotCount: number;
  isNewer: boolean;
}

function Version({ source, info, shotCount, isNewer }: VersionProps): ReactNode {
  const styles = useStyles();
  const editTime = format(info.updatedAt, 'd MMM yyyy, HH:mm');
  return (
    <View accessible style={[styles.version, isNewer && styles.newerVersion]}>
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText">
          {source}
        </AppText>
        {isNewer && (
          <AppText variant="label" color="accent">
            Newer
          </AppText>
        )}
      </View>
      <AppText variant="strong" numberOfLines={1}>
        {info.name}
      </AppText>
      <AppText variant="caption" isNumeric>
        {`${formatCount(shotCount, 'shot')} · edited ${editTime}`}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  versions: { gap: 8 },
  version: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.background,
  },
  newerVersion: { borderColor: colors.accent },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
}));
