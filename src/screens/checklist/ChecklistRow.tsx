import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { ChecklistItem, ChecklistItemLink } from '../../services/checklist/checklistItems';
import { createThemedStyles, spacing } from '../../theme';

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
  const styles = useStyles();
  const { title, detail, urgency, link } = item;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        style={[styles.toggle, !link && styles.toggleWithoutLink]}
      >
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="check" size={13} color="onAccent" />}
        </View>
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

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  toggleWithoutLink: { paddingRight: spacing.lg },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1, gap: 2 },
}));
