import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';

import { BackButtonBridge } from '../device/backButton.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppHeader } from './AppHeader.js';

export const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: PALETTE.accent,
    background: PALETTE.ground,
    card: PALETTE.white,
    text: PALETTE.heading,
    border: PALETTE.hairline,
  },
};

const SCREEN_OPTIONS = {
  header: props => <AppHeader {...props} />,
  headerMode: 'screen',
  // In a browser a card otherwise grows with its content, and lists render every row.
  cardStyle: { flex: 1 },
};

// In a browser a detached page has no layout, so its list takes rows for 0 high and renders them all.
const DETACH_COVERED = Platform.OS !== 'web';

const KEEP_DOCUMENT_TITLE = { enabled: false };

/** A stack of `Stack.Screen`s with a navigation state of its own, in the app's look. */
export const PageStack = ({ initialState, children }) => {
  const navigation = useNavigationContainerRef();

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={initialState}
      documentTitle={KEEP_DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} detachInactiveScreens={DETACH_COVERED}>
        {children}
      </Stack.Navigator>
      <BackButtonBridge navigation={navigation} />
    </NavigationContainer>
  );
};
