import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Schemas } from '../../../api/types';
import { useComplaintPages } from '../../../hooks/useComplaintPages';
import { spacing } from '../../../theme';
import { useReport } from '../ReportContext';
import { SectionFooter } from '../section/SectionFooter';
import { ComplaintCard } from './ComplaintCard';
import { ComplaintFilterBar } from './ComplaintFilterBar';
import { ComplaintListStatus } from './ComplaintListStatus';
import { ComplaintTotals } from './ComplaintTotals';
import { ComponentBars } from './ComponentBars';
import { useComplaintFilters } from './useComplaintFilters';

/** Keeps the chips and the start of the results between the search field and the keyboard. */
const KEYBOARD_OFFSET = 140;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

interface ComplaintListProps {
  /** The unfiltered first page, whose counts stay on screen while a filter loads. */
  totals: Schemas['ComplaintsResponse'];
  banner: ReactNode;
}

export function ComplaintList({ totals, banner }: ComplaintListProps): ReactElement {
  const filters = useComplaintFilters();
  const { component, severity, search } = filters;
  const pages = useComplaintPages(useReport().query, { component, severity, search });

  return (
    <FlashList
      data={pages.complaints}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ComplaintCard complaint={item} search={search} />}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      // A filter replaces the rows, so the list must not follow one of them to its new index.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      // In a browser "on-drag" also blurs the search field when its results scroll the list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          <ComplaintTotals totals={totals} />
          <ComponentBars
            componentCounts={totals.componentCounts}
            selectedComponent={component}
            onToggle={filters.toggleComponent}
          />
          <ComplaintFilterBar
            filters={filters}
            severityCounts={totals.severityCounts}
            filteredCount={pages.filteredCount}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ComplaintListStatus pages={pages} onClearFilters={filters.clearFilters} />
          <SectionFooter section="complaints" data={totals} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md },
});
