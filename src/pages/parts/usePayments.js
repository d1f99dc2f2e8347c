import { useMemo } from 'react';

import { useShop } from '../../hooks/useShop.js';
import { useUnlistedCommands } from '../../hooks/useUnlistedCommands.js';

const asPayment = ({ body, at, makerName, answer, pending }, account) => ({
  ...body,
  at,
  byName: makerName,
  accountName: account?.name,
  currency: account?.currency,
  ...answer,
  pending,
});

/** The `posted` payments that a `query` has for a record, under this phone's that it lacks. */
export const usePayments = (kind, refId, query, posted) => {
  const commands = useUnlistedCommands(query, 'payment');
  const own = useShop(
    shop =>
      commands
        .filter(({ body }) => body.kind === kind && body.refId === refId)
        .map(command => asPayment(command, shop.get('account', command.body.accountId)))
        .reverse(),
    [commands, kind, refId]
  );

  return useMemo(() => {
    const rows = posted ?? [];
    const known = new Set(rows.map(payment => payment.clientId));
    return [...own.filter(payment => !known.has(payment.clientId)), ...rows];
  }, [own, posted]);
};
