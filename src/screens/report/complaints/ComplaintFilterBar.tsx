import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Chip, ChipRow } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { t } from '../../../i18n';
import { listReportedSeverities } from '../../../services/report/complaints';
import { spacing } from '../../../theme';
import type { ComplaintFilterState } from './useComplaintFilters';

/** The API's limit on `search`. */
const MAX_SEARCH_LENGTH = 200;

function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const clearButton = (
    <IconButton
      icon="circle-xmark"
      label={t('report.complaints.clearSearch')}
      color="textMuted"
      size={16}
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      label={t('report.complaints.searchLabel')}
      isLabelHidden
      placeholder={t('report.complaints.searchLabel')}
      value={text}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnifying-glass" color="textMuted" />}
      trailing={text ? clearButton : null}
    />
  );
}

interface ComplaintFilterBarProps {
  filters: ComplaintFilterState;
  severityCounts: Schemas['SeverityCounts'];
  filteredCount: number | undefined;
}

export function ComplaintFilterBar({
  filters,
  severityCounts,
  filteredCount,
}: ComplaintFilterBarProps): ReactElement {
  const { component } = filters;
  const matchText =
    filters.isFiltered && filteredCount
      ? t('report.complaints.matchCount', { count: filteredCount })
      : null;
  useAnnouncement(matchText);

  return (
    <View style={styles.bar}>
      <SearchField text={filters.searchText} onChange={filters.setSearchText} />
      <ChipRow>
        {component && (
          <Chip
            label={t(`components.${component}`)}
            aria-label={t('report.complaints.removeFilter', { name: t(`components.${component}`) })}
            isSelected
            trailingIcon="xmark"
            onPress={() => filters.toggleComponent(component)}
          />
        )}
        {listReportedSeverities(severityCounts).map((severity) => (
          <Chip
            key={severity}
            role="checkbox"
            aria-checked={severity === filters.severity}
            isSelected={severity === filters.severity}
            label={t(`report.complaints.severities.${severity}`)}
            onPress={() => filters.toggleSeverity(severity)}
          />
        ))}
      </ChipRow>
      {matchText && (
        <AppText variant="captionStrong" color="textMuted" aria-live="polite">
          {matchText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
