import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';

const SLOW_SCAN_MS = 8_000;

/** Says where to look, and suggests the door label or typing once reading has taken long. */
export function ScanHint({ isReading }: { isReading: boolean }): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useAnnouncement(isSlow ? t('scanner.slowHint') : null);

  useEffect(() => {
    if (!isReading) return;
    const timeout = setTimeout(() => setIsSlow(true), SLOW_SCAN_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isReading]);

  return (
    <View aria-live="polite" style={useStyles().hint}>
      <AppText color={isSlow ? 'accentText' : 'onFill'} isCentered>
        {t(isSlow ? 'scanner.slowHint' : 'scanner.hint')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    alignSelf: 'center',
    maxWidth: 310,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
}));
