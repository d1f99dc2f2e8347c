import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleRoutesContext, TABS_ROUTE } from '../hooks/useScreens.js';
import { useShop } from '../hooks/useShop.js';
import { PageStack, Stack } from './PageStack.js';
import { RoleTabs } from './RoleTabs.js';
import { screensOfRole } from './screensOfRole.js';

const OPEN_AT_SETUP = { routes: [{ name: TABS_ROUTE }, { name: 'Setup' }] };

const namesOf = screens => screens.map(screen => screen.name);

/** The signed-in app: the role's tabs, with its other screens stacked above them. */
export const RoleNavigation = ({ role }) => {
  const { t } = useTranslation('common');
  const isEmptyCompany = useShop(shop => shop.all('warehouse').length === 0, []);
  const { tabs, stacked } = useMemo(() => screensOfRole(role), [role]);
  const routes = useMemo(
    () => ({ tabs: namesOf(tabs), stacked: namesOf(stacked) }),
    [tabs, stacked]
  );

  return (
    <RoleRoutesContext value={routes}>
      <PageStack initialState={isEmptyCompany && role === 'owner' ? OPEN_AT_SETUP : undefined}>
        <Stack.Screen name={TABS_ROUTE} options={{ headerShown: false }}>
          {() => <RoleTabs tabs={tabs} />}
        </Stack.Screen>
        {stacked.map(({ name, component, title }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(title) }}
          />
        ))}
      </PageStack>
    </RoleRoutesContext>
  );
};
