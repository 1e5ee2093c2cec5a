import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of full-width rows, with a divider between each two. */
export function CardGroup({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
