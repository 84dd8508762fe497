import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../assets/theme';
import { IconMessage } from '../../../components/iconMessage';
import type { SurveyListing } from '../../../db/repository';
import { createStylesHook } from '../../../hook/useTheme';

/** Warns that no transfer file holds the stored version of a survey. Otherwise renders nothing. */
export function ExportWarning({ listing }: { listing: SurveyListing }): ReactNode {
  const styles = useStyles();
  if (listing.exportedVersion === listing.info.updatedAt) return null;

  const message =
    listing.exportedVersion === null
      ? 'The survey on this phone has never been exported as a transfer file.'
      : 'The survey on this phone has changed since its transfer file was last exported.';
  return (
    <View style={styles.box}>
      <IconMessage icon="warning" color="warning" message={message} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { padding: 12, borderRadius: RADIUS, backgroundColor: colors.background },
}));
