import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack: () => void;
  /** Icon buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  titles: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
