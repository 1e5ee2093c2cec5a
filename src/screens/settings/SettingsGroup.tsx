import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { OptionsProps } from '../../components/OptionList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {title}
      </AppText>
      <CardGroup>{children}</CardGroup>
    </View>
  );
}

type SettingsRowProps = ComponentProps<typeof ListRow> & { icon: IconName };

export function SettingsRow({ icon, ...props }: SettingsRowProps): ReactElement {
  const leading = (
    <View style={styles.icon}>
      <Icon name={icon} size={15} color="accentText" />
    </View>
  );
  return <ListRow leading={leading} {...props} />;
}

export function ChoiceRow<Value>({
  icon,
  ...props
}: OptionsProps<Value> & { icon: IconName }): ReactElement {
  const control = (
    <View style={styles.control}>
      <SegmentedControl {...props} />
    </View>
  );
  return <SettingsRow icon={icon} title={props.label} trailing={control} />;
}

const styles = StyleSheet.create({
  control: { flexShrink: 1, marginVertical: -spacing.xs },
  group: { gap: spacing.sm, paddingTop: spacing.xs },
  icon: { width: 20, alignItems: 'center' },
});
