import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface ListingsHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function ListingsHeader({ onBack, ...props }: ListingsHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        <TabHeader {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: 6, marginTop: spacing.sm },
  back: { marginRight: -10 },
  titles: { flex: 1, minHeight: 48, justifyContent: 'center', paddingHorizontal: 10 },
});
