import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { ChecklistItem, ChecklistItemLink } from '../../services/checklist/checklistItems';
import { spacing } from '../../theme';

interface ChecklistRowProps {
  item: ChecklistItem;
  isChecked: boolean;
  onToggle: () => void;
  onOpenLink: (link: ChecklistItemLink) => void;
}

export function ChecklistRow({
  item,
  isChecked,
  onToggle,
  onOpenLink,
}: ChecklistRowProps): ReactElement {
  const { title, detail, urgency, link } = item;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        style={[styles.toggle, !link && styles.toggleWithoutLink]}
      >
        <Checkbox isChecked={isChecked} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={urgency ? 'danger' : 'text'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
      </Touchable>
      {link && (
        <IconButton
          icon={
            link.type === 'nhtsa' || link.type === 'nicb'
              ? 'arrow-up-right-from-square'
              : 'chevron-right'
          }
          size={14}
          color="accentText"
          label={t(`checklist.openLink.${link.type}`, { detail })}
          onPress={() => onOpenLink(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  toggleWithoutLink: { paddingRight: spacing.lg },
  text: { flex: 1, gap: 2 },
});
