import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckDigitWarning } from '../../components/CheckDigitWarning';
import { Chip } from '../../components/Chip';
import { InlineNotice } from '../../components/InlineNotice';
import { Sheet } from '../../components/Sheet';
import { VinChoices } from '../../components/VinChoices';
import { t } from '../../i18n';
import type { VinEntryRequest } from '../../navigation/routes';
import { spacing } from '../../theme';
import { VinField } from './VinField';
import { VinLocations } from './VinLocations';
import { useVinForm } from './useVinForm';

interface VinCardProps {
  entryRequest: VinEntryRequest | undefined;
  onSubmit: (vin: string) => void;
}

/** Holds the typed text, so that typing renders nothing else on Home. */
export function VinCard({ entryRequest, onSubmit }: VinCardProps): ReactElement {
  const form = useVinForm(entryRequest, onSubmit);
  const { correction } = form;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!entryRequest) return;
    // If another tab was selected, Home's native view is attached only after this commit.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [entryRequest]);

  return (
    <Card style={styles.card}>
      <VinField ref={inputRef} form={form} labelAction={<VinLocations />} />
      {form.notice && <InlineNotice icon="video-slash" message={form.notice} />}
      {form.hasCheckDigitMismatch && <CheckDigitWarning />}
      {correction && (
        <Chip
          icon="wand-magic-sparkles"
          label={t('home.vin.useCorrection', { vin: correction })}
          onPress={() => form.fillInput(correction)}
          style={styles.correction}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="paste"
          label={t('home.paste.action')}
          onPress={form.pasteClipboard}
          style={styles.pasteButton}
        />
        <Button
          label={t('home.vin.submit')}
          onPress={form.submitForm}
          style={styles.submitButton}
        />
      </View>
      <Sheet isOpen={form.isChoosing} title={t('home.paste.choose')} onClose={form.cancelChoice}>
        <VinChoices vins={form.choices} onChoose={form.fillInput} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.xs },
  correction: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pasteButton: { flexGrow: 1 },
  submitButton: { flexGrow: 6 },
});
