import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_BAR_HEIGHT } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { TYPEFACE } from '../globalStyles/typography.js';
import { useKeyboardShown } from '../hooks/useKeyboardShown.js';
import { useIncomingTransfers } from '../pages/transfers/useIncomingTransfers.js';
import { useRequestsToAnswer } from '../parts/approvals/useApprovals.js';
import { AppText } from '../widgets/AppText.js';
import { Glyph } from '../widgets/Glyph.js';
import { AppHeader } from './AppHeader.js';
import { SECTIONS } from './sections.js';

const Tab = createBottomTabNavigator();

// Under this width, five equal tabs leave no space between their Russian labels.
const NARROW_WIDTH = 360;

const tabOptions = ({ name, title, mainOf }, count, t) => ({
  title: t(title),
  tabBarAccessibilityLabel: count > 0 ? `${t(title)}, ${count}` : t(title),
  tabBarBadge: count > 0 ? count : undefined,
  tabBarButtonTestID: `tab-${name}`,
  tabBarIcon: ({ color }) => <Glyph name={SECTIONS[mainOf].icon} color={color} />,
  tabBarLabel: ({ focused }) => (
    <AppText
      size="tab"
      tone={focused ? 'accent' : 'secondary'}
      bold={focused}
      allowFontScaling={false}
      style={styles.label}
    >
      {t(`tabs.${mainOf}`)}
    </AppText>
  ),
});

const Tabs = ({ tabs, transfers }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isKeyboardShown = useKeyboardShown();
  const { width } = useWindowDimensions();
  const counts = { home: useRequestsToAnswer().length, transfers };

  return (
    <Tab.Navigator
      screenOptions={{
        header: props => <AppHeader {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: PALETTE.accent,
        tabBarInactiveTintColor: PALETTE.secondary,
        tabBarBadgeStyle: styles.badge,
        tabBarItemStyle: width < NARROW_WIDTH && styles.fitted,
        tabBarStyle: isKeyboardShown
          ? styles.hidden
          : { height: HEADER_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(screen => (
        <Tab.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          options={tabOptions(screen, counts[screen.mainOf], t)}
        />
      ))}
    </Tab.Navigator>
  );
};

// A component of its own, so that a till's tabs never ask the server for transfers.
const TabsWithTransfers = ({ tabs }) => (
  <Tabs tabs={tabs} transfers={useIncomingTransfers().length} />
);

/** The role's bottom tabs. The bar gives its room to the keyboard. */
export const RoleTabs = ({ tabs }) =>
  tabs.some(({ mainOf }) => mainOf === 'transfers') ? (
    <TabsWithTransfers tabs={tabs} />
  ) : (
    <Tabs tabs={tabs} />
  );

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  badge: { fontFamily: TYPEFACE.bold, color: PALETTE.white, backgroundColor: PALETTE.accentStrong },
  fitted: { flex: 0, flexGrow: 1, flexBasis: 'auto' },
  // Lets a long label use the item's padding rather than wrap.
  label: { marginHorizontal: -5 },
});
