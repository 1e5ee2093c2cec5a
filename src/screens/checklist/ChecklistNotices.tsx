import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GradientCard } from '../../components/GradientCard';
import { IconCircle } from '../../components/IconCircle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface IncompleteNoticeProps {
  gapMessages: string[];
  onRetry?: () => void;
}

export function IncompleteNotice({ gapMessages, onRetry }: IncompleteNoticeProps): ReactElement {
  useAnnouncement(t('checklist.incomplete'));
  return (
    <Card style={styles.notice}>
      <IconCircle icon="circle-exclamation" />
      <View role="alert" style={styles.text}>
        <AppText variant="bodyStrong">{t('checklist.incomplete')}</AppText>
        <AppText variant="caption" color="textMuted">
          {gapMessages.join(' ')}
        </AppText>
      </View>
      {onRetry && <Button variant="text" label={t('common.retry')} onPress={onRetry} />}
    </Card>
  );
}

export function DoNotDriveNotice(): ReactElement {
  return (
    <GradientCard gradient="urgent" style={styles.notice}>
      <IconCircle icon="ban" color="onFill" />
      <AppText variant="bodyStrong" color="onFill" style={styles.text}>
        {t('checklist.doNotDriveWarning')}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
