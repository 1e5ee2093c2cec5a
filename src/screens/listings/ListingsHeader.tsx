import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../theme';

interface ListingsHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it, the header is a tab's. */
  onBack?: () => void;
  children?: ReactNode;
}

export function ListingsHeader({ onBack, subtitle, ...props }: ListingsHeaderProps): ReactElement {
  if (!onBack) {
    return (
      <View style={styles.tab}>
        <TabHeader subtitle={subtitle} {...props} />
      </View>
    );
  }
  const caption = subtitle && (
    <AppText variant="caption" color="textMuted" numberOfLines={1}>
      {subtitle}
    </AppText>
  );
  return (
    <View style={styles.stack}>
      <ScreenHeader subtitle={caption} onBack={onBack} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  // Brings the end of the bar, which suits icon buttons, to the screen margin.
  stack: { paddingRight: 10 },
});
