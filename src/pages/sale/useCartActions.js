import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { RuleError } from '../../../domain/errors.js';
import { editCart } from '../../actions/cart.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useTillErrorText } from './useTillErrorText.js';

/** `run(thunk)` and `edit(cartAction)`, which show a refusal as a toast. */
export const useCartActions = () => {
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useTillErrorText();

  return useMemo(() => {
    const run = thunk => {
      try {
        return dispatch(thunk);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        toast(errorText(error), { tone: 'bad' });
        return null;
      }
    };
    return { run, edit: action => run(editCart(action)) };
  }, [dispatch, toast, errorText]);
};
