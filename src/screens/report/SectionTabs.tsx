import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRecalls } from '../../hooks/useRecalls';
import { t } from '../../i18n';
import { REPORT_SECTIONS, type ReportSection } from '../../navigation/routes';
import { isUrgent } from '../../services/report/recalls';
import { createThemedStyles, fonts, MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme';
import { useReport } from './ReportContext';
import { SECTION_ICONS } from './icons';

interface TabProps {
  section: ReportSection;
  isSelected: boolean;
  accessibleName?: string;
  badge?: ReactNode;
}

function Tab({ section, isSelected, accessibleName, badge }: TabProps): ReactElement {
  const styles = useStyles();
  const { setFocus } = useReport();
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={accessibleName}
      onPress={() => isSelected || setFocus({ section })}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon name={SECTION_ICONS[section]} color={color} />
        {badge}
      </View>
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(`report.tabs.${section}`)}
      </AppText>
    </Touchable>
  );
}

function RecallsTab(props: TabProps): ReactElement {
  const styles = useStyles();
  const recalls = useRecalls(useReport().query).data?.recalls ?? [];
  const count = recalls.length;
  const hasUrgent = recalls.some(isUrgent);
  const badge = (
    <View style={[styles.badge, count > 9 && styles.wideBadge, hasUrgent && styles.urgentBadge]}>
      <AppText
        color={hasUrgent ? 'onFill' : 'onAccent'}
        allowFontScaling={false}
        style={styles.count}
      >
        {count}
      </AppText>
    </View>
  );
  const accessibleName = t('report.tabs.recallsWithCount', { count });
  return <Tab {...props} {...(count > 0 && { badge, accessibleName })} />;
}

/** The six tabs fit 320 points. They scroll only when large text widens them. */
export function SectionTabs({ selectedSection }: { selectedSection: ReportSection }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={t('report.sectionsLabel')} style={styles.content}>
        {REPORT_SECTIONS.map((section) => {
          const SectionTab = section === 'recalls' ? RecallsTab : Tab;
          return (
            <SectionTab key={section} section={section} isSelected={section === selectedSection} />
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: 10,
    paddingBottom: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.surface,
  },
  selectedTab: { borderBottomColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -7,
    left: 13,
    width: 17,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  wideBadge: { width: 23 },
  urgentBadge: { backgroundColor: colors.dangerFill },
  count: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
}));
