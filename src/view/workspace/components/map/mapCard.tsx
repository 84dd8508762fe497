import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Palette } from '../../../../assets/theme';
import { AppText } from '../../../../components/appText';
import { Card } from '../../../../components/card';
import { Icon, type IconName } from '../../../../components/icon';
import { RoundButton } from '../../../../components/roundButton';
import { useAnnouncement } from '../../../../hook/useAnnouncement';
import { useBackInterceptor } from '../../../../hook/useBackInterceptor';
import { createStylesHook } from '../../../../hook/useTheme';

interface MapCardProps {
  title: string;
  titleColor?: keyof Palette;
  /** Shown before the text, in the title's colour. */
  icon?: IconName;
  detail: string;
  /** Shown between the text and the close button. */
  action?: ReactNode;
  children?: ReactNode;
  onClose(): void;
}

/** Floats over the map and describes what is selected on it. */
export function MapCard(props: MapCardProps): ReactNode {
  const { title, titleColor, icon, detail, action, children, onClose } = props;
  const styles = useStyles();
  useBackInterceptor(true, onClose);
  useAnnouncement(`${title}, ${detail}`);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={titleColor} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="strong" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        </View>
        {action}
        <RoundButton icon="close" label="Close" variant="plain" onPress={onClose} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: 4,
    padding: 6,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { paddingLeft: 6 },
  texts: { flex: 1, paddingHorizontal: 8 },
}));
