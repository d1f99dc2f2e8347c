import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from './ActionButton.js';

const SHOWN_MS = 4000;

/** A figure that is not for the eyes across the counter. A tap shows it for a few seconds. */
export const HiddenFigure = ({ label, value }) => {
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setIsShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <ActionButton
      variant="text"
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={isShown ? `${label}: ${value}` : label}
      onPress={() => setIsShown(!isShown)}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
