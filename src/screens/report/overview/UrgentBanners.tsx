import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { useRecalls } from '../../../hooks/useRecalls';
import { listUrgentNotices } from '../../../services/report/recalls';
import { fonts, spacing } from '../../../theme';
import { useReport } from '../ReportContext';
import { URGENT_ICONS } from '../icons';

export function UrgentBanners(): ReactNode {
  const { query, setFocus } = useReport();
  const notices = listUrgentNotices(useRecalls(query).data?.recalls ?? []);
  return notices.map(({ kind, campaignId, title, message }) => (
    <Touchable key={kind} onPress={() => setFocus({ section: 'recalls', campaignId })}>
      <GradientCard gradient="urgent" style={styles.banner}>
        <IconCircle icon={URGENT_ICONS[kind]} color="onFill" />
        <View style={styles.text}>
          <AppText color="onFill" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="onFillMuted">
            {message}
          </AppText>
        </View>
        <Icon name="chevron-right" size={13} color="onFill" />
      </GradientCard>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  title: { fontFamily: fonts.bold },
});
