import { useOverdraftQuestion } from '../../parts/accounts/useOverdraftQuestion.js';

/** `onResolve`, which asks the owner and tries again if an account holds too little. */
export const useResolveOverdrawing = onResolve => {
  const mayOverdraw = useOverdraftQuestion();
  return resolution =>
    onResolve(resolution).catch(
      async error =>
        (await mayOverdraw(error)) && onResolve({ ...resolution, allowOverdraft: true })
    );
};
