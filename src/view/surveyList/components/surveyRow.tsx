import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { RoundButton } from '../../../components/roundButton';
import { screenStyles } from '../../../components/screen';
import type { SurveyListing } from '../../../db/repository';
import { createStylesHook } from '../../../hook/useTheme';
import { SurveyCard } from './surveyCard';

interface SurveyRowProps {
  listing: SurveyListing;
  isImported: boolean;
  /** Shows a delete button: the visible alternative to the swipe. */
  isEditing: boolean;
  onOpen(surveyId: string): void;
  onRequestDelete(listing: SurveyListing): void;
}

export const SurveyRow = memo(function SurveyRow(props: SurveyRowProps): ReactNode {
  const { listing, isImported, isEditing, onOpen, onRequestDelete } = props;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The row never stays open, so the list can recycle it for another survey.
  function handleSwipe(): void {
    swipeableRef.current?.close();
    onRequestDelete(listing);
  }

  return (
    <View style={[screenStyles.column, styles.row]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => <DeleteHint />}
        onSwipeableWillOpen={handleSwipe}
        childrenContainerStyle={styles.content}
      >
        <SurveyCard
          listing={listing}
          isImported={isImported}
          onPress={() => onOpen(listing.info.id)}
        />
        {isEditing && (
          <RoundButton
            icon="trash-outline"
            iconColor="danger"
            label={`Delete ${listing.info.name}`}
            onPress={() => onRequestDelete(listing)}
          />
        )}
      </Swipeable>
    </View>
  );
});

function DeleteHint(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="trash-outline" color="danger" />
      <AppText variant="label" color="danger">
        Delete
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingBottom: 12 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.background,
  },
  hint: {
    width: 96,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.danger,
  },
}));
