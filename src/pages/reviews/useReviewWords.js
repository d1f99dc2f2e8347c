import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMANDS } from '../../../domain/commands/index.js';
import { useServices } from '../../hooks/useServices.js';
import { useCommandWords } from '../../parts/wording/useCommandWords.js';
import { useFormat } from '../../parts/wording/useFormat.js';

/**
 * Words for a review, or for a notice of one: its `name` as `{ title, party, amount, at, byName }`,
 * its `outcome` in a word or two, and its whole `ending`.
 */
export const useReviewWords = () => {
  const { t } = useTranslation('reviews');
  const { shop } = useServices();
  const format = useFormat();
  const commandWords = useCommandWords();

  return useMemo(() => {
    const name = review => {
      const { kind, body, at, byName } = review;
      if (COMMANDS[kind]) return { ...commandWords(review), at, byName };
      // What is not a command, as a count, is named for itself and not for the work that changed it.
      const title = [
        t([`kinds.${kind}`, 'kinds.other']),
        (body.accountId ? shop.get('account', body.accountId) : shop.get('product', body.productId))
          ?.name,
      ];
      return {
        title: title.filter(Boolean).join(': '),
        at: body.at ?? at,
        byName: body.byName ?? byName,
      };
    };

    const outcome = ({ kind, state, resolution: { action } }) =>
      t([`outcome.${state === 'held' ? state : kind}.${action}`, `outcome.other.${action}`]);

    const money = ({ amount, currency }) => ({ amount: format.money(amount, currency) });

    const ending = review => {
      const { corrected, handedBack, note } = review.resolution;
      return [
        outcome(review),
        corrected?.amount && t('ending.amount', money(corrected)),
        corrected?.accountNames &&
          t('ending.accounts', { names: corrected.accountNames.join(', ') }),
        handedBack && t('ending.handedBack', money(handedBack)),
        note && t('ending.note', { note }),
      ]
        .filter(Boolean)
        .join('. ');
    };

    return { name, outcome, ending };
  }, [t, shop, format, commandWords]);
};
