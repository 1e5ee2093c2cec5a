import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getTint, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** A tinted line that is announced when it appears, and does not block the shopper. */
export function InlineNotice({ icon, message }: { icon: IconName; message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.notice}>
      <Icon name={icon} size={14} color="accentText" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control - 2,
    backgroundColor: getTint(colors.accent),
  },
  message: { flex: 1 },
}));
