import { useContext } from 'react';

import { DoubleTapGuard } from '../DoubleTapGuard.js';
import { LayerContext } from '../overlay/OverlayLayer.js';
import { OverlayStateContext } from '../overlay/OverlayProvider.js';

/**
 * Wraps a form's button. The button that opens the form, or closes a sheet or question above it,
 * is often in the same place, and a double tap on that one must not save the form.
 */
export const SubmitGuard = ({ children }) => {
  const layer = useContext(LayerContext);
  const { question, topLayer } = useContext(OverlayStateContext);
  const isCovered = question !== null || topLayer !== layer;
  return <DoubleTapGuard changedBy={isCovered}>{children}</DoubleTapGuard>;
};
