import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../../theme';

interface ViewfinderBarProps {
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onClose: () => void;
}

export function ViewfinderBar({
  isTorchOn,
  onToggleTorch,
  onClose,
}: ViewfinderBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>
      <IconButton
        icon="xmark"
        label={t('common.close')}
        color="onFill"
        onPress={onClose}
        style={styles.button}
      />
      <AppText
        variant="heading"
        role="heading"
        color="onFill"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('scanner.title')}
      </AppText>
      <IconButton
        icon="bolt"
        label={t('scanner.torch')}
        role="switch"
        aria-checked={isTorchOn}
        color={isTorchOn ? 'onAccent' : 'onFill'}
        onPress={onToggleTorch}
        style={[styles.button, isTorchOn && styles.activeButton]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  button: { backgroundColor: colors.scrim },
  activeButton: { backgroundColor: colors.accent },
}));
