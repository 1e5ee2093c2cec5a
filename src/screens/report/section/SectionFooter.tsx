import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { type DataSection, getAgencyName } from '../../../services/report/sections';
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
  const lines = [
    t('report.source.line', { agency: getAgencyName(section), date: formatDate(data.fetchedAt) }),
  ];
  const names = data.searchedNames.join(', ');
  return <Footer lines={names ? [...lines, t('report.source.searched', { names })] : lines} />;
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingTop: spacing.xs } });
