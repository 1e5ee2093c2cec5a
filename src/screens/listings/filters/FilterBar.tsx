import { type ReactElement, useState } from 'react';
import { ChipRow } from '../../../components/Chip';
import { OptionList } from '../../../components/OptionList';
import { t } from '../../../i18n';
import {
  type ListingFilters,
  type SearchCriteria,
  SORT_ORDERS,
  type SortOrder,
} from '../../../services/listings/filters';
import { formatRadius } from '../../../services/listings/radius';
import { formatYearRange } from '../../../services/listings/yearRange';
import { useSettings } from '../../../store/settingsStore';
import { RadiusSheet } from '../RadiusSheet';
import { FilterChip } from './FilterChip';
import { LimitFilter } from './LimitFilter';
import { NameOptions } from './NameOptions';
import { SheetFilter } from './SheetFilter';
import { YearsForm } from './YearsForm';

interface FilterBarProps {
  criteria: SearchCriteria;
  onFiltersChange: (filters: ListingFilters) => void;
  onSortChange: (sort: SortOrder) => void;
}

export function FilterBar({
  criteria: { subject, filters, sort, radiusMiles },
  onFiltersChange,
  onSortChange,
}: FilterBarProps): ReactElement {
  const { make, model } = filters;
  const changeFilters = (changes: ListingFilters) => onFiltersChange({ ...filters, ...changes });

  return (
    <ChipRow>
      <RadiusFilter radiusMiles={radiusMiles} />
      {!subject && (
        <SheetFilter name={t('listings.filters.make')} value={make} onChange={changeFilters}>
          {(apply) => (
            <NameOptions
              value={make}
              onChange={(name) => apply({ make: name, model: name === make ? model : undefined })}
            />
          )}
        </SheetFilter>
      )}
      {make !== undefined && (
        <SheetFilter name={t('listings.filters.model')} value={model} onChange={changeFilters}>
          {(apply) => (
            <NameOptions make={make} value={model} onChange={(name) => apply({ model: name })} />
          )}
        </SheetFilter>
      )}
      <SheetFilter
        name={t('listings.filters.years')}
        value={formatYearRange(filters)}
        onChange={changeFilters}
      >
        {(apply) => <YearsForm range={filters} onApply={apply} />}
      </SheetFilter>
      <LimitFilter field="maxPrice" filters={filters} onChange={changeFilters} />
      <LimitFilter field="maxMileage" filters={filters} onChange={changeFilters} />
      <SortFilter sort={sort} onChange={onSortChange} />
    </ChipRow>
  );
}

function RadiusFilter({ radiusMiles }: { radiusMiles: number }) {
  const units = useSettings((settings) => settings.units);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        name={t('listings.filters.radius')}
        value={formatRadius(radiusMiles, units)}
        onPress={() => setIsOpen(true)}
      />
      <RadiusSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function SortFilter({ sort, onChange }: { sort: SortOrder; onChange: (sort: SortOrder) => void }) {
  const name = t('listings.filters.sort');
  const options = SORT_ORDERS.map((value) => ({ value, label: t(`listings.sort.${value}`) }));
  return (
    <SheetFilter
      name={name}
      value={sort === 'distance' ? undefined : t(`listings.sort.${sort}`)}
      onChange={onChange}
    >
      {(apply) => <OptionList label={name} options={options} value={sort} onChange={apply} />}
    </SheetFilter>
  );
}
