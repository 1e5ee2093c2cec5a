import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { t } from '../../i18n';
import { formatSavedDate } from '../../services/garage/entryText';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { spacing } from '../../theme';

function RecallCountBadge({ count }: { count: number | null }) {
  if (count === null) return <Badge icon="circle-question" label={t('garage.recallsUnknown')} />;
  if (count === 0) return <Badge label={t('garage.noRecalls')} />;
  return <Badge color="accentText" label={t('common.recallCount', { count })} />;
}

/** The recall badges and the saved date. */
export function EntryStatus({ entry }: { entry: GarageEntry }): ReactElement {
  return (
    <View style={styles.row}>
      {entry.hasNewRecall && <Badge icon="bell" color="danger" label={t('garage.newRecall')} />}
      <RecallCountBadge count={entry.lastRecallCount} />
      <AppText variant="caption" color="textMuted" style={styles.date}>
        {t('garage.savedAt', { date: formatSavedDate(entry.savedAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  date: { marginLeft: 'auto', paddingLeft: spacing.xs },
});
