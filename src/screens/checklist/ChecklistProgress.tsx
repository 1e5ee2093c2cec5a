import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';

interface ChecklistProgressProps {
  title: string;
  checkedCount: number;
  itemCount: number;
}

export function ChecklistProgress({
  title,
  checkedCount,
  itemCount,
}: ChecklistProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="captionStrong" color="textMuted">
          {t('checklist.progress', { checkedCount, itemCount })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * checkedCount) / itemCount}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
