import { useContext, useEffect } from 'react';

import { OverlayStateContext } from '../widgets/overlay/OverlayProvider.js';

const GESTURES = ['click', 'keydown'];

const takers = [];

export const backButton = {
  /** Gives the browser's Back to `onPress` in place of navigation. Returns an unsubscribe. */
  take: onPress => {
    takers.push(onPress);
    return () => void takers.splice(takers.indexOf(onPress), 1);
  },
};

const isOnOwnEntry = () => Boolean(window.history.state?.isInApp);

// Browsers skip an entry that was added without a gesture.
const addOwnEntry = () => {
  if (!isOnOwnEntry()) window.history.pushState({ isInApp: true }, '');
};

/** Closes the topmost question, sheet or page. Returns false if there is none. */
const stepBack = (question, navigation) => {
  if (question) {
    question.answer(false);
  } else if (window.document.querySelector('[aria-modal]')) {
    // In a browser, Escape is what asks the topmost Modal to close.
    window.document.dispatchEvent(new window.KeyboardEvent('keydown', { key: 'Escape' }));
  } else if (takers.length > 0) {
    takers.at(-1)();
  } else if (navigation.canGoBack()) {
    navigation.goBack();
  } else {
    return false;
  }
  return true;
};

/** Makes a browser's back button act as Android's does, where it would otherwise leave the app. */
export const BackButtonBridge = ({ navigation }) => {
  const { question } = useContext(OverlayStateContext);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const onGesture = event => event.isTrusted && addOwnEntry();
    const onHistoryMove = () => {
      if (isOnOwnEntry()) return;
      if (stepBack(question, navigation)) window.history.forward();
      else window.history.back();
    };
    GESTURES.forEach(name => window.addEventListener(name, onGesture, options));
    window.addEventListener('popstate', onHistoryMove, options);
    return () => listening.abort();
  }, [question, navigation]);

  return null;
};
