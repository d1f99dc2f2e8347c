import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { previewSale } from '../../actions/checkout.js';
import { useTillErrorText } from '../sale/useTillErrorText.js';
import { useSaleQuestions } from './useSaleQuestions.js';

/** The refusals that a sheet of the payment page mends. */
const SHEET_FOR_REFUSAL = { customer_needed: 'customer', contacts_needed: 'contacts' };

/**
 * `complete(restBy)` checks the sale, asks what needs asking and hands it to `onComplete`. A refusal
 * becomes the `failure` to show, or opens the `sheet` that mends it.
 */
export const useCompletion = (till, onComplete) => {
  const dispatch = useDispatch();
  const errorText = useTillErrorText();
  const askAbout = useSaleQuestions();
  const [sheet, setSheet] = useState(null);
  const [failure, setFailure] = useState(null);
  const { cart, review } = till;

  const complete = async restBy => {
    setFailure(null);
    try {
      const { sale, doubts } = dispatch(previewSale(restBy));
      if (doubts.length > 0 && !(await askAbout(doubts, sale, cart))) return;
      await onComplete(till, restBy);
    } catch (error) {
      const line = cart.lines[error.details?.line] ?? review.blockedRow?.line;
      if (SHEET_FOR_REFUSAL[error.code]) setSheet(SHEET_FOR_REFUSAL[error.code]);
      setFailure({ text: [line?.name, errorText(error)].filter(Boolean).join(': '), line });
    }
  };

  return { complete, failure, setFailure, sheet, setSheet };
};
