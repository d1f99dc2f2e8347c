import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCommand } from '../../../domain/commands/storedCommands.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { useFormat } from './useFormat.js';

/** A `{ kind, body }` command's `{ title, party, amount }` in words. A review brings them as `about`. */
export const useCommandWords = () => {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { shop } = useServices();
  const accounts = useShop(copy => copy.all('account'), []);

  return useCallback(
    command => {
      const get = (type, id) =>
        type === 'account' ? accounts.find(account => account.id === id) : shop.get(type, id);
      const { title, named, party, amount, currency } =
        command.about ?? describeCommand(command, get);
      return {
        title: t(`command.${title}`, named).trim(),
        party,
        amount: amount === undefined ? undefined : format.money(amount, currency),
      };
    },
    [t, format, shop, accounts]
  );
};
