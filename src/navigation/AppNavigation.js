import { useSelector } from 'react-redux';

import { BiometricOfferPage } from '../pages/access/BiometricOfferPage.js';
import { FirstLoadPage } from '../pages/access/FirstLoadPage.js';
import { NewCompanyPage } from '../pages/access/NewCompanyPage.js';
import { ServerAddressPage } from '../pages/access/ServerAddressPage.js';
import { SignInPage } from '../pages/access/SignInPage.js';
import { StartingPage } from '../pages/access/StartingPage.js';
import {
  selectBiometricOffer,
  selectEmployee,
  selectSessionKey,
  selectSessionPhase,
} from '../selectors/session.js';
import { PageStack, Stack } from './PageStack.js';
import { RoleNavigation } from './RoleNavigation.js';

const PAGE_OF_PHASE = {
  needsServer: ServerAddressPage,
  needsCompany: NewCompanyPage,
  signedOut: SignInPage,
  locked: SignInPage,
  loading: FirstLoadPage,
};

const selectRole = state => selectEmployee(state)?.role;

/** Shows the one page that the session needs next, until there is nothing in the way of the shop. */
export const AppNavigation = () => {
  const phase = useSelector(selectSessionPhase);
  const isOfferingBiometrics = useSelector(selectBiometricOffer);
  const sessionKey = useSelector(selectSessionKey);
  const role = useSelector(selectRole);
  const EntryPage = PAGE_OF_PHASE[phase] ?? (isOfferingBiometrics ? BiometricOfferPage : null);

  // With no navigator, whose drawing would hold up the reading of storage.
  if (phase === 'starting') return <StartingPage />;
  if (!EntryPage) return <RoleNavigation key={`${sessionKey} ${role}`} role={role} />;

  return (
    <PageStack>
      <Stack.Screen name="Entry" options={{ headerShown: false }}>
        {() => <EntryPage />}
      </Stack.Screen>
    </PageStack>
  );
};
