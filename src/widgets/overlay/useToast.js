import { useContext } from 'react';

import { OverlayActionsContext } from './OverlayProvider.js';

/** `toast(text, { tone?: 'bad', action?: { label, onPress } })` shows a passing message. */
export const useToast = () => useContext(OverlayActionsContext).showToast;
