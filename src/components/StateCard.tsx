import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { type ColorName, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { useAnnouncement } from './useAnnouncement';

interface StateCardProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon, for example with `VehicleArt`. */
  illustration?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

/** An empty, unmatched or failed state: an icon, one fact and one action. */
export function StateCard({
  title,
  message,
  icon,
  iconColor = 'textMuted',
  illustration,
  children,
}: StateCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {illustration ?? (icon && <IconCircle icon={icon} color={iconColor} diameter={72} />)}
      <View aria-live="polite" style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

interface FailureCardProps {
  title: string;
  message: string;
  /** Replaces `title` and `message` with the offline wording. */
  isOffline: boolean;
  onRetry: () => void;
}

export function FailureCard({
  title,
  message,
  isOffline,
  onRetry,
}: FailureCardProps): ReactElement {
  const shownTitle = isOffline ? t('common.offlineTitle') : title;
  useAnnouncement(shownTitle);
  return (
    <StateCard
      icon={isOffline ? 'wifi' : 'cloud'}
      iconColor={isOffline ? 'accentText' : 'danger'}
      title={shownTitle}
      message={isOffline ? t('common.offlineMessage') : message}
    >
      <Button label={t('common.retry')} icon="arrows-rotate" onPress={onRetry} />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  text: { gap: spacing.sm, maxWidth: 420 },
  actions: { gap: spacing.sm, maxWidth: '100%' },
});
