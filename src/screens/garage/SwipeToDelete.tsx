import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme';

const ACTION_WIDTH = 92;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** While `isSwiped`, the row must ignore presses: a browser ends a mouse drag with a click. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  // The slot is always mounted, because its width decides how far the row opens.
  const renderAction = () => (
    <View style={styles.slot}>
      {isSwiped && (
        <>
          <View style={styles.fill} />
          <Touchable onPress={onDelete} style={styles.action}>
            <Icon name="trash" size={18} color="onFill" />
            <AppText variant="bodyStrong" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('garage.delete')}
            </AppText>
          </Touchable>
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: radii.card },
  slot: { width: ACTION_WIDTH },
  // It reaches under the card's rounded corners.
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: -radii.card,
    backgroundColor: colors.dangerFill,
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
