import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_BAR_HEIGHT } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { useKeyboardShown } from '../hooks/useKeyboardShown.js';
import { SECTIONS } from '../pages/parts/sections.js';
import { AppText } from '../widgets/AppText.js';
import { Glyph } from '../widgets/Glyph.js';
import { AppHeader } from './AppHeader.js';

const Tab = createBottomTabNavigator();

const tabOptions = ({ name, title, mainOf }, t) => ({
  title: t(title),
  tabBarAccessibilityLabel: t(title),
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

/** The role's bottom tabs. The bar gives its room to the keyboard. */
export const RoleTabs = ({ tabs }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isKeyboardShown = useKeyboardShown();

  return (
    <Tab.Navigator
      screenOptions={{
        header: props => <AppHeader {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: PALETTE.accent,
        tabBarInactiveTintColor: PALETTE.secondary,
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
          options={tabOptions(screen, t)}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  // Lets a long label use the item's padding rather than wrap.
  label: { marginHorizontal: -5 },
});
