import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Provider } from 'react-redux';

import { startApp, stopApp } from './actions/session.js';
import { createStore } from './createStore.js';
import { adapters as deviceAdapters } from './device/adapters.js';
import { deviceLanguage } from './device/locale.js';
import { keepLanguage } from './localization/keepLanguage.js';
import { createTranslator } from './localization/translator.js';
import { AppNavigation } from './navigation/AppNavigation.js';
import { CrashPage } from './pages/CrashPage.js';
import { OverlayLayer } from './widgets/overlay/OverlayLayer.js';
import { OverlayProvider } from './widgets/overlay/OverlayProvider.js';

/** The whole app. Tests hand it `adapters` whose `fetch` reaches a stand-in server. */
export const App = ({ adapters = deviceAdapters }) => {
  const [store] = useState(() => createStore(adapters));
  const [translator] = useState(() => createTranslator(deviceLanguage()));

  useEffect(() => {
    keepLanguage(translator, adapters.openStorage('preferences'));
  }, [translator, adapters]);

  useEffect(() => {
    store.dispatch(startApp());
    return () => void store.dispatch(stopApp());
  }, [store]);

  return (
    <>
      <StatusBar barStyle="dark-content" />
      <Provider store={store}>
        <I18nextProvider i18n={translator}>
          <OverlayProvider>
            <OverlayLayer>
              <ErrorBoundary FallbackComponent={CrashPage}>
                <AppNavigation />
              </ErrorBoundary>
            </OverlayLayer>
          </OverlayProvider>
        </I18nextProvider>
      </Provider>
    </>
  );
};
