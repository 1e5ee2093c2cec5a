import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { formatVehicleTitle } from '../../services/vehicle/vehicleText';
import { useGarageEntry } from '../../store/garageStore';
import { spacing } from '../../theme';
import { EntryStatus } from './EntryStatus';
import { EntrySummary } from './EntrySummary';
import { SwipeToDelete } from './SwipeToDelete';

export interface EntryActions {
  open: (entry: GarageEntry) => void;
  edit: (entry: GarageEntry) => void;
  remove: (entry: GarageEntry) => void;
}

interface EntryCardProps {
  id: string;
  actions: EntryActions;
}

/** Reads its own entry from the store, so that a change to one car renders one card. */
export const EntryCard = memo(function EntryCard({
  id,
  actions,
}: EntryCardProps): ReactElement | null {
  const entry = useGarageEntry(id);
  if (!entry) return null;
  const title = formatVehicleTitle(entry.query);
  const noteLabel = entry.note
    ? t('garage.editNoteLabel', { note: entry.note, title })
    : t('garage.addNoteLabel', { title });

  return (
    <SwipeToDelete onDelete={() => actions.remove(entry)}>
      {(isSwiped) => {
        const bindAction = (name: keyof EntryActions) => () => isSwiped || actions[name](entry);
        return (
          <Card style={styles.card}>
            <Touchable onPress={bindAction('open')} style={styles.summary}>
              <EntrySummary entry={entry} />
              <EntryStatus entry={entry} />
            </Touchable>
            <View style={styles.divider}>
              <Divider />
            </View>
            <View style={styles.footer}>
              <Touchable aria-label={noteLabel} onPress={bindAction('edit')} style={styles.note}>
                <Icon name="pen" size={12} color="textMuted" />
                <AppText
                  color={entry.note ? 'text' : 'textMuted'}
                  numberOfLines={3}
                  style={styles.noteText}
                >
                  {entry.note || t('garage.addNote')}
                </AppText>
              </Touchable>
              <IconButton
                icon="trash-can"
                size={14}
                color="textMuted"
                label={t('garage.deleteLabel', { title })}
                onPress={bindAction('remove')}
              />
            </View>
          </Card>
        );
      }}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: 10, padding: spacing.lg, paddingBottom: spacing.md },
  divider: { paddingHorizontal: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  note: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  noteText: { flex: 1, fontSize: 14 },
});
