import { createContext, useContext, useEffect, useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmBar } from './ConfirmBar.js';
import { OverlayActionsContext, OverlayStateContext } from './OverlayProvider.js';

export const LayerIdContext = createContext(null);

/**
 * One window: the app itself or a sheet. A phone cannot show a modal beside another, so the topmost
 * layer draws the confirm bar. The keyboard is avoided here, at the window's edge, where no offset is
 * needed; the safe area is measured inside that, so the home bar's inset goes when the keyboard comes.
 */
export const OverlayLayer = ({ children }) => {
  const id = useId();
  const { addLayer } = useContext(OverlayActionsContext);
  const { question, topLayerId } = useContext(OverlayStateContext);
  const isAsking = question !== null && topLayerId === id;

  useEffect(() => addLayer(id), [addLayer, id]);

  return (
    <LayerIdContext value={id}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaProvider>
          <View aria-hidden={isAsking} collapsable={false} style={styles.fill}>
            {children}
          </View>
          {isAsking && <ConfirmBar {...question} />}
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </LayerIdContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
