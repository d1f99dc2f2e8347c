import { createContext, useContext, useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmBar } from './ConfirmBar.js';
import { OverlayActionsContext, OverlayStateContext } from './OverlayProvider.js';

export const LayerContext = createContext({ depth: 0 });

/**
 * One window: the app itself or a sheet. The topmost layer draws the confirm bar, so nothing
 * covers it. The keyboard is avoided here, at the window's edge, where no offset is
 * needed; the safe area is measured inside that, so the home bar's inset goes when the keyboard comes.
 */
export const OverlayLayer = ({ children }) => {
  const parent = useContext(LayerContext);
  const layer = useMemo(() => ({ depth: parent.depth + 1 }), [parent]);
  const { addLayer } = useContext(OverlayActionsContext);
  const { question, topLayer } = useContext(OverlayStateContext);
  const isAsking = question !== null && topLayer === layer;

  useEffect(() => addLayer(layer), [addLayer, layer]);

  return (
    <LayerContext value={layer}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaProvider>
          <View aria-hidden={isAsking} collapsable={false} style={styles.fill}>
            {children}
          </View>
          {isAsking && <ConfirmBar {...question} />}
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </LayerContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
