import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Screen, screenStyles } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { FailureCard } from '../../../components/StateCard';
import { useDeviceActions } from '../../../hooks/useDeviceActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { t } from '../../../i18n';
import { formatHost } from '../../../services/listings/webUrl';
import { createThemedStyles } from '../../../theme';
import { FullScreenModal } from '../FullScreenModal';
import { useWebPage } from './useWebPage';

/** A bar with no width would not show that loading has started. */
const MIN_PROGRESS_PERCENT = 8;

interface DealerPageProps {
  title: string;
  /** Must pass `isWebUrl`. */
  url: string;
  onClose: () => void;
}

/** The in-app browser. Back returns through the site's pages, and then to the listing. */
export function DealerPage({ title, url, onClose }: DealerPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { openPage } = useDeviceActions();
  const { webViewProps, ...page } = useWebPage(url);
  const handleBack = page.canGoBack ? page.goBack : onClose;

  return (
    <FullScreenModal label={title} animationType="slide" onBack={handleBack} onClose={onClose}>
      <Screen>
        <ScreenHeader
          title={title}
          subtitle={
            <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="head">
              {formatHost(page.url)}
            </AppText>
          }
          onBack={handleBack}
        >
          <IconButton
            icon="arrow-up-right-from-square"
            size={16}
            label={t('listings.dealerPage.openInBrowser')}
            onPress={() => openPage(page.url)}
          />
          <IconButton icon="xmark" label={t('common.close')} onPress={onClose} />
        </ScreenHeader>
        <View style={styles.track}>
          {!page.hasFailed && page.progress < 1 && <ProgressBar progress={page.progress} />}
        </View>
        {page.hasFailed ? (
          <ScrollView contentContainerStyle={screenStyles.content}>
            <FailureCard
              title={t('listings.dealerPage.failedTitle')}
              message={t('listings.dealerPage.failedMessage')}
              isOffline={!isOnline}
              onRetry={page.retry}
            />
          </ScrollView>
        ) : (
          // On iOS the WebView makes room for the keyboard itself.
          <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            style={[styles.page, { marginBottom: insets.bottom }]}
          >
            <WebView {...webViewProps} />
          </KeyboardAvoidingView>
        )}
      </Screen>
    </FullScreenModal>
  );
}

function ProgressBar({ progress }: { progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('listings.dealerPage.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[useStyles().progress, { width: `${Math.max(percent, MIN_PROGRESS_PERCENT)}%` }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 3, backgroundColor: colors.border },
  progress: { height: '100%', backgroundColor: colors.accent },
  page: { flex: 1 },
}));
