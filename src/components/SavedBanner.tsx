import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { createThemedStyles, getTint, radii } from '../theme';
import { formatDate } from '../utils/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface SavedBannerProps {
  savedAt: string;
  isRefreshing?: boolean;
  onRetry: () => void;
}

export function SavedBanner({ savedAt, isRefreshing, onRetry }: SavedBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name="wifi" size={14} color="accentText" />
      <AppText aria-live="polite" style={styles.text}>
        {t('common.savedOn', { date: formatDate(savedAt) })}
      </AppText>
      <Button variant="text" label={t('common.retry')} isLoading={isRefreshing} onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: getTint(colors.accent),
  },
  text: { flex: 1, fontSize: 14 },
}));
