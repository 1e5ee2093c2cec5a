import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size = 19,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
