import { useContext } from 'react';

import { OverlayActionsContext } from './OverlayProvider.js';

/**
 * `confirm({ title, text?, confirmLabel?, cancelLabel? })` resolves true or false. With `isNews` there
 * is nothing to decide, and so one button.
 */
export const useConfirm = () => useContext(OverlayActionsContext).confirm;

/** `cancelQuestion()` closes the open question, if any, with a no. */
export const useCancelQuestion = () => useContext(OverlayActionsContext).cancelQuestion;
