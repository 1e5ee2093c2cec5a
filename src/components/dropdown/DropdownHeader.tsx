import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface DropdownHeaderProps {
  title: string;
  searchText: string;
  onSearch: (text: string) => void;
  onClose: () => void;
}

export function DropdownHeader({
  title,
  searchText,
  onSearch,
  onClose,
}: DropdownHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="xmark" label={t('common.close')} color="textMuted" onPress={onClose} />
      </View>
      <TextField
        label={t('common.search')}
        isLabelHidden
        placeholder={t('common.search')}
        leading={<Icon name="magnifying-glass" size={14} color="textMuted" />}
        value={searchText}
        onChangeText={onSearch}
        autoCorrect={false}
        returnKeyType="search"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
}));
