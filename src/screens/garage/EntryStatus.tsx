import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { isExpired } from '../../hooks/resourceQuery';
import { t } from '../../i18n';
import { formatSavedDate } from '../../services/garage/entryText';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { spacing } from '../../theme';

function RecallCountBadge({
  entry: { lastRecallCount: count, lastCheckedAt },
}: {
  entry: GarageEntry;
}) {
  if (count === null) return <Badge icon="circle-question" label={t('garage.recallsUnknown')} />;
  if (count > 0) return <Badge color="accentText" label={t('common.recallCount', { count })} />;
  // A zero that could not be checked again must not read as today's.
  if (lastCheckedAt && isExpired(lastCheckedAt)) {
    return <Badge label={t('garage.noRecallsAsOf', { date: formatSavedDate(lastCheckedAt) })} />;
  }
  return <Badge label={t('garage.noRecalls')} />;
}

/** The recall badges and the saved date. */
export function EntryStatus({ entry }: { entry: GarageEntry }): ReactElement {
  return (
    <View style={styles.row}>
      {entry.hasNewRecall && <Badge icon="bell" color="danger" label={t('common.newRecall')} />}
      <RecallCountBadge entry={entry} />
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
