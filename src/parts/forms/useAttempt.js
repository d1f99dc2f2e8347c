import { useDispatch } from 'react-redux';

import { useToast } from '../../widgets/overlay/useToast.js';
import { useErrorText } from '../wording/useErrorText.js';

/** `attempt(action)` dispatches outside a form: a refusal becomes a toast. Resolves true on success. */
export const useAttempt = () => {
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();

  return async action => {
    try {
      await dispatch(action);
      return true;
    } catch (error) {
      toast(errorText(error), { tone: 'bad' });
      return false;
    }
  };
};
