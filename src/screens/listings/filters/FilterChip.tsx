import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { t } from '../../../i18n';

interface FilterChipProps {
  name: string;
  /** Replaces `name` on the chip while the filter is set. */
  value: string | undefined;
  onPress: () => void;
}

export function FilterChip({ name, value, onPress }: FilterChipProps): ReactElement {
  return (
    <Chip
      label={value ?? name}
      aria-label={value ? t('listings.filters.chipLabel', { name, value }) : name}
      isSelected={value !== undefined}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
