import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';

/** The route that holds the role's tabs. */
export const TABS_ROUTE = 'Tabs';

/** The route names that the signed-in role has: `{ tabs, stacked }`. */
export const RoleRoutesContext = createContext(null);

/** Opens a screen by name, whether it is a tab or a stacked page for this role. */
export const useScreens = () => {
  const navigation = useNavigation();
  const { tabs, stacked } = useContext(RoleRoutesContext);

  return useMemo(
    () => ({
      canOpen: name => tabs.includes(name) || stacked.includes(name),
      openScreen: (name, params) =>
        tabs.includes(name)
          ? navigation.navigate(TABS_ROUTE, { screen: name, params }, { pop: true })
          : navigation.navigate(name, params, { pop: true }),
    }),
    [navigation, tabs, stacked]
  );
};
