import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createThemedStyles, getTint, radii, spacing } from '../../../theme';

export function Caption({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted">
      {children}
    </AppText>
  );
}

/** A section's answer, with `children` close beneath it. */
export function Headline({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().headline}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A caveat that changes how the figures beside it read. `children` is its action. */
export function Notice({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="circle-info" size={15} color="info" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().badges}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  headline: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: getTint(colors.info),
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
