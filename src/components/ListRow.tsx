import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Shown at the end of a pressable row; null shows none. */
  pressIcon?: IconName | null;
  onPress?: () => void;
}

/** A row of a `CardGroup`. */
export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  pressIcon = 'chevron-right',
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textMuted" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {onPress && pressIcon && <Icon name={pressIcon} size={13} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The value wraps below the title when large text leaves no room beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
