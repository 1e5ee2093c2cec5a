import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { t } from '../i18n';
import { createThemedStyles, getTint, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../theme';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'house',
  ForSale: 'tags',
  Garage: 'warehouse',
  Settings: 'sliders',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const isSelected = index === state.index;
    const color = isSelected ? 'accentText' : 'textMuted';
    const handlePress = () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name]} size={19} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(`common.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View style={styles.background} />
      <View style={styles.row}>
        <View role="tablist" style={styles.tabGroup}>
          {tabs.slice(0, 2)}
        </View>
        <Touchable onPress={() => navigation.navigate('Scanner')} style={styles.scanButton}>
          <View style={styles.scanCircle}>
            <Icon name="expand" size={22} color="onAccent" />
          </View>
          <AppText variant="label" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('common.tabs.scan')}
          </AppText>
        </Touchable>
        <View role="tablist" style={styles.tabGroup}>
          {tabs.slice(2)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The container includes the overhang, because Android drops presses outside a parent's bounds.
  container: { marginTop: -sizes.tabBarOverhang, alignItems: 'center', pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    top: sizes.tabBarOverhang,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  tabGroup: { flex: 2, flexDirection: 'row', marginTop: sizes.tabBarOverhang },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  scanButton: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs },
  scanCircle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 16px 4px ${getTint(colors.accent)}`,
  },
}));
