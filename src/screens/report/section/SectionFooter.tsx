import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  type DataSection,
  formatSearchedNames,
  getAgencyName,
} from '../../../services/report/sections';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/format';
import { Caption } from './SectionText';

/** Quiet `lines`, then the disclaimer. */
export function Footer({ lines }: { lines: string[] }): ReactElement {
  return (
    <View style={styles.footer}>
      {lines.length > 0 && (
        <View>
          {lines.map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
        </View>
      )}
      <Caption>{t('common.disclaimer')}</Caption>
    </View>
  );
}

interface SectionFooterProps {
  section: DataSection;
  data: { fetchedAt: string; searchedNames: string[] } | undefined;
}

export function SectionFooter({ section, data }: SectionFooterProps): ReactElement {
  if (!data) return <Footer lines={[]} />;
  const date = formatDate(data.fetchedAt);
  const sourceLine = t('report.source.line', { agency: getAgencyName(section), date });
  const namesLine = formatSearchedNames(data.searchedNames);
  return <Footer lines={namesLine ? [sourceLine, namesLine] : [sourceLine]} />;
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingTop: spacing.xs } });
