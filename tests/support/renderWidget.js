import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTranslator } from '../../src/localization/translator.js';
import { PageStack, Stack } from '../../src/navigation/PageStack.js';
import { OverlayLayer } from '../../src/widgets/overlay/OverlayLayer.js';
import { OverlayProvider } from '../../src/widgets/overlay/OverlayProvider.js';
import { PageFrame } from '../../src/widgets/PageFrame.js';

/** What a widget needs around it (strings, overlays and a page), with no shop. */
const widgetWrapper = (language = 'en') => {
  const translator = createTranslator(language);
  const Wrapper = ({ children }) => (
    <I18nextProvider i18n={translator}>
      <OverlayProvider>
        <OverlayLayer>
          <PageStack>
            <Stack.Screen name="Page" options={{ headerShown: false }}>
              {() => <PageFrame>{children}</PageFrame>}
            </Stack.Screen>
          </PageStack>
        </OverlayLayer>
      </OverlayProvider>
    </I18nextProvider>
  );
  return Wrapper;
};

export const renderWidget = (element, language) =>
  render(element, { wrapper: widgetWrapper(language) });
