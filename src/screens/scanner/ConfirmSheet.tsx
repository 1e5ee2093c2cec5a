import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CheckDigitWarning } from '../../components/CheckDigitWarning';
import { Sheet } from '../../components/Sheet';
import { VinChoices } from '../../components/VinChoices';
import { useAnnouncement } from '../../components/useAnnouncement';
import { t } from '../../i18n';
import { hasValidCheckDigit } from '../../services/vin/vinFormat';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { ScanSession } from './useScanSession';

/** A gap after the manufacturer and descriptor sections makes the VIN easier to compare. */
const SECTION_END_INDEXES = [2, 8];

interface ConfirmSheetProps {
  session: ScanSession;
  onUse: (vin: string) => void;
  onEdit: (vin: string) => void;
}

export function ConfirmSheet({ session, onUse, onEdit }: ConfirmSheetProps): ReactElement {
  const { phase, vins, chooseVin, restartScan } = session;
  const isOpen = phase === 'confirming';
  const vin = vins.length === 1 ? vins[0] : undefined;
  const title = t(vin ? 'scanner.confirm.title' : 'home.paste.choose');
  useAnnouncement(isOpen ? title : null);

  // The sheet is outside the navigator, so it would otherwise stay during the transition.
  const closeAndCall = (action: (vin: string) => void) => (chosenVin: string) => {
    session.finishScan();
    action(chosenVin);
  };

  return (
    <Sheet isOpen={isOpen} title={title} isBackdropClear onClose={restartScan}>
      {vin ? (
        <Confirmation
          vin={vin}
          onUse={closeAndCall(onUse)}
          onEdit={closeAndCall(onEdit)}
          onRescan={restartScan}
        />
      ) : (
        <VinChoices vins={vins} onChoose={chooseVin} />
      )}
    </Sheet>
  );
}

interface ConfirmationProps extends Omit<ConfirmSheetProps, 'session'> {
  vin: string;
  onRescan: () => void;
}

function Confirmation({ vin, onUse, onEdit, onRescan }: ConfirmationProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.vinBox}>
        <AppText variant="monoLarge" isCentered style={styles.vin}>
          {[...vin].map((character, index) => (
            <Text key={index} style={SECTION_END_INDEXES.includes(index) && styles.sectionEnd}>
              {character}
            </Text>
          ))}
        </AppText>
        {hasValidCheckDigit(vin) && (
          <Badge icon="check" color="success" label={t('home.vin.checkDigitMatch')} />
        )}
      </View>
      {!hasValidCheckDigit(vin) && <CheckDigitWarning />}
      <Button label={t('scanner.confirm.use')} onPress={() => onUse(vin)} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="arrows-rotate"
          label={t('scanner.confirm.rescan')}
          onPress={onRescan}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="pen"
          label={t('scanner.confirm.edit')}
          onPress={() => onEdit(vin)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  vinBox: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  vin: { maxWidth: '100%', fontSize: 22, lineHeight: 28, letterSpacing: 0.5 },
  sectionEnd: { letterSpacing: 10 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
