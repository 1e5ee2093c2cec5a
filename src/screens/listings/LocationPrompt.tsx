import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { screenStyles } from '../../components/Screen';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { LocationForm } from './LocationForm';

/** Keeps the field's error and its button above the keyboard too. */
const KEYBOARD_OFFSET = 120;

export function LocationPrompt({ bottomPadding }: { bottomPadding: number }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, { paddingBottom: bottomPadding }]}
    >
      <Card style={styles.card}>
        <IconCircle icon="location-dot" diameter={72} />
        <AppText variant="title" role="heading" isCentered>
          {t('listings.location.promptTitle')}
        </AppText>
        <LocationForm isCentered />
      </Card>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
});
