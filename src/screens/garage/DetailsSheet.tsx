import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { t } from '../../i18n';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { formatVehicleTitle } from '../../services/vehicle/vehicleText';
import { spacing } from '../../theme';
import { DetailsForm } from './DetailsForm';

interface DetailsSheetProps {
  entry: GarageEntry;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits a saved car's note, price and mileage. It asks before it discards changes. */
export function DetailsSheet({ entry, isOpen, onClose }: DetailsSheetProps): ReactElement {
  const [status, setStatus] = useState<'unchanged' | 'changed' | 'confirming'>('unchanged');

  function closeSheet() {
    Keyboard.dismiss();
    setStatus('unchanged');
    onClose();
  }

  function requestClose() {
    if (status === 'unchanged') return closeSheet();
    Keyboard.dismiss();
    setStatus('confirming');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={formatVehicleTitle(entry.query)}
      isDismissible={status === 'unchanged'}
      onClose={requestClose}
    >
      {status === 'confirming' && (
        <DiscardQuestion onKeep={() => setStatus('changed')} onDiscard={closeSheet} />
      )}
      <DetailsForm
        key={entry.id}
        entry={entry}
        isHidden={status === 'confirming'}
        onChange={(isChanged) => setStatus(isChanged ? 'changed' : 'unchanged')}
        onSaved={closeSheet}
      />
    </Sheet>
  );
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  const question = t('garage.details.discardQuestion');
  useAnnouncement(question);
  return (
    <View style={styles.question}>
      <AppText role="alert">{question}</AppText>
      <Button label={t('garage.details.keepEditing')} onPress={onKeep} />
      <Button variant="secondary" label={t('garage.details.discard')} onPress={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.md } });
