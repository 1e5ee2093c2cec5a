import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** The large title of a tab screen. Its parent has the screen margin. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
