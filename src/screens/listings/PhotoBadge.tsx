import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { createThemedStyles, radii, spacing } from '../../theme';

interface PhotoBadgeProps {
  text: string;
  /** What screen readers say instead of `text`. */
  label: string;
  icon?: IconName;
}

/** A count in the corner of a photo. */
export function PhotoBadge({ text, label, icon }: PhotoBadgeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={useStyles().badge}>
      {icon && <Icon name={icon} size={12} color="onFill" />}
      <AppText variant="captionStrong" color="onFill">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
