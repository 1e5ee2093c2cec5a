import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { OptionsProps } from '../../components/OptionList';
import { FieldError } from '../../components/TextField';
import { SearchableDropdown } from '../../components/dropdown/SearchableDropdown';
import type { ResourceState } from '../../hooks/useResource';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface CatalogFieldProps<Value> extends Omit<OptionsProps<Value>, 'label'> {
  name: 'year' | 'make' | 'model' | 'trim';
  /** The request for `options`, or null until the choice before this one is made. */
  list: ResourceState<object> | null;
  isOptional?: boolean;
}

export function CatalogField<Value extends string | number>({
  name,
  list,
  isOptional,
  ...optionsProps
}: CatalogFieldProps<Value>): ReactElement {
  const label = t(`picker.${name}.label`);
  const isLoading = list?.status === 'loading';
  const isEmpty = list?.status === 'ready' && optionsProps.options.length === 0;
  const placeholder = t(`picker.${name}.${isEmpty ? 'empty' : 'placeholder'}`);

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">
        {label}
        {isOptional && <AppText color="textMuted"> {t('picker.optional')}</AppText>}
      </AppText>
      <SearchableDropdown
        label={label}
        placeholder={isLoading ? t('picker.loading') : placeholder}
        isLoading={isLoading}
        {...optionsProps}
      />
      {list?.status === 'failed' && (
        <View style={styles.failure}>
          <View style={styles.message}>
            <FieldError
              message={t(
                list.error.kind === 'offline' ? 'picker.offline' : `picker.${name}.failed`,
              )}
            />
          </View>
          <Button
            variant="text"
            icon="arrows-rotate"
            label={t('common.retry')}
            onPress={list.retry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
