import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { createThemedStyles, radii } from '../../../theme';

interface OverlayButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
}

/** A small round button that stays legible over any photo, inside a 44-point target. */
export function OverlayButton({ icon, label, style, ...props }: OverlayButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={styles.circle}>
        <Icon name={icon} size={13} color="onFill" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hitArea },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
