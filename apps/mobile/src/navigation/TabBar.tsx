import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AttentionDot, Icon, Tappable, Text } from '../components';
import { BrandMark } from '../components/BrandMark';
import { Gradient } from '../components/Gradient';
import { corner, size, space, useTheme } from '../theme';
import { ROUTES } from './routes';
import { TAB_ICONS, type TabName } from './tabs';

interface TabsProps {
  tabs: TabName[];
  active: string | undefined;
  onOpen: (tab: TabName) => void;
}

/** Below this, five labels fit only if they are set tighter and the bar is wider. */
const useIsCramped = (): boolean => useWindowDimensions().width < 375;

const useNoAttention = (): boolean => false;

function Tab({
  name,
  active,
  onOpen,
  inRail,
}: Omit<TabsProps, 'tabs'> & { name: TabName; inRail?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { useAttention = useNoAttention } = ROUTES[name];
  const needsAttention = useAttention();
  const selected = name === active;
  const label = t(`common.tabs.${name}`);
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={needsAttention ? t('common.needsAttention', { name: label }) : label}
      onPress={() => onOpen(name)}
      style={[styles.tab, inRail ? styles.railTab : styles.barTab]}
    >
      <View style={styles.pill}>
        {selected && <Gradient kind="tab" radius={corner.round} />}
        <View>
          <Icon
            name={TAB_ICONS[name]}
            size={22}
            color={selected ? 'accent' : 'muted'}
            weight={selected ? 'duotone' : 'regular'}
          />
          {needsAttention && <AttentionDot />}
        </View>
      </View>
      <Text
        variant="tag"
        color={selected ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={useIsCramped() && styles.tightLabel}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export const useTabBarGap = (): number => Math.max(useSafeAreaInsets().bottom, space.md);

export function FloatingTabs({ tabs, ...tab }: TabsProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme, shadow } = useTheme();
  // Android blurs only a view that is named as the target, so there the bar is solid.
  const isGlass = Platform.OS !== 'android';
  return (
    <View
      role="navigation"
      style={[styles.shelf, { bottom: useTabBarGap() }, useIsCramped() && styles.tightShelf]}
    >
      <View style={[styles.bar, { boxShadow: shadow }]}>
        {isGlass && <BlurView intensity={60} tint={scheme} style={styles.glass} />}
        <View
          role="tablist"
          aria-label={t('common.sections')}
          style={[
            styles.barTabs,
            { backgroundColor: isGlass ? colors.glass : colors.card, borderColor: colors.border },
          ]}
        >
          {tabs.map((name) => (
            <Tab key={name} name={name} {...tab} />
          ))}
        </View>
      </View>
    </View>
  );
}

export function SideRail({ tabs, ...tab }: TabsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingTop: insets.top + space.md,
          paddingLeft: insets.left,
        },
      ]}
    >
      <BrandMark size={40} />
      <View role="tablist" aria-label={t('common.sections')} style={styles.railTabs}>
        {tabs.map((name) => (
          <Tab key={name} name={name} inRail {...tab} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tightShelf: { left: space.sm, right: space.sm },
  tightLabel: { fontSize: 10, letterSpacing: -0.3 },
  bar: { width: '100%', maxWidth: 480, height: size.tabBar, borderRadius: corner.card },
  glass: { position: 'absolute', inset: 0, borderRadius: corner.card, overflow: 'hidden' },
  barTabs: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: space.xs, borderRadius: corner.panel },
  barTab: { flexGrow: 1, flexShrink: 1 },
  railTab: { height: 68 },
  pill: { width: 48, height: 30, alignItems: 'center', justifyContent: 'center' },
  rail: { alignItems: 'center', gap: space.lg, borderRightWidth: StyleSheet.hairlineWidth },
  railTabs: { width: size.rail, paddingHorizontal: space.xs },
});
