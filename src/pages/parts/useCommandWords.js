import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMANDS } from '../../../domain/commands/index.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { useFormat } from './useFormat.js';

// A command may be held for the very reason that it cannot be read, or that its total is too large.
const describe = ({ kind, body }, get) => {
  try {
    return COMMANDS[kind].describe(COMMANDS[kind].schema.parse(body), get);
  } catch {
    return { title: 'unreadable' };
  }
};

/** Names a queued or reviewed `{ kind, body }` command: `{ title, party, amount }`, in words. */
export const useCommandWords = () => {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { shop } = useServices();
  const accounts = useShop(copy => copy.all('account'), []);

  return useCallback(
    command => {
      const get = (type, id) =>
        type === 'account' ? accounts.find(account => account.id === id) : shop.get(type, id);
      const { title, named, party, amount, currency } = describe(command, get);
      return {
        title: t(`command.${title}`, named).trim(),
        party,
        amount: amount === undefined ? undefined : format.money(amount, currency),
      };
    },
    [t, format, shop, accounts]
  );
};
