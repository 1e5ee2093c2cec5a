import { useState } from 'react';
import type { Component } from '../../../api/types';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { collapseWhitespace } from '../../../services/report/complaintSearch';
import type { Severity } from '../../../services/report/complaints';
import { useReport } from '../ReportContext';

const SEARCH_DELAY_MS = 300;

export interface ComplaintFilterState {
  component: Component | undefined;
  severity: Severity | undefined;
  /** The search that the list shows. It follows `searchText` when typing pauses. */
  search: string;
  searchText: string;
  isFiltered: boolean;
  toggleComponent: (component: Component) => void;
  toggleSeverity: (severity: Severity) => void;
  setSearchText: (text: string) => void;
  clearFilters: () => void;
}

export function useComplaintFilters(): ComplaintFilterState {
  const { focus, setFocus } = useReport();
  const { component } = focus;
  const [severity, setSeverity] = useState<Severity>();
  const [searchText, setSearchText] = useState('');
  const typedSearch = collapseWhitespace(searchText);
  const debouncedSearch = useDebouncedValue(typedSearch, SEARCH_DELAY_MS);
  const search = typedSearch && debouncedSearch;

  return {
    component,
    severity,
    search,
    searchText,
    isFiltered: Boolean(component ?? severity ?? search),
    toggleComponent: (next) =>
      setFocus({ section: 'complaints', component: next === component ? undefined : next }),
    toggleSeverity: (next) => setSeverity(next === severity ? undefined : next),
    setSearchText,
    clearFilters: () => {
      setFocus({ section: 'complaints' });
      setSeverity(undefined);
      setSearchText('');
    },
  };
}
