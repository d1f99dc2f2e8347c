import { useContext } from 'react';

import { OverlayActionsContext } from './OverlayProvider.js';

/** `confirm({ title, text?, confirmLabel?, cancelLabel? })` resolves true or false. */
export const useConfirm = () => useContext(OverlayActionsContext).confirm;
