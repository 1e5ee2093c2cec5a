import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme';
import { VinLocationsDrawing } from './VinLocationsDrawing';

/** In the order of the drawing's numbers. */
const LOCATIONS = ['dashboard', 'doorJamb', 'papers'] as const;

/** The "Where is it?" link and its sheet. */
export const VinLocations = memo(function VinLocations(): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button variant="text" label={t('home.locations.open')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('home.locations.title')} onClose={closeSheet}>
        <VinLocationsDrawing />
        {LOCATIONS.map((location, index) => (
          <View key={location} accessible style={styles.row}>
            <View style={styles.number}>
              <AppText
                variant="captionStrong"
                color="onAccent"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {index + 1}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{t(`home.locations.${location}.title`)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`home.locations.${location}.description`)}
              </AppText>
            </View>
          </View>
        ))}
        <Button variant="secondary" label={t('home.locations.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1, paddingTop: 2 },
}));
