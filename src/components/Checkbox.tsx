import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

/** The box alone. The row around it is the control, and has the checkbox role. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={13} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
