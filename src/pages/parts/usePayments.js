import { useMemo } from 'react';

import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { useShop } from '../../hooks/useShop.js';

const asPayment = ({ body, at, makerName }, account) => ({
  ...body,
  at,
  byName: makerName,
  accountName: account?.name,
  currency: account?.currency,
  pending: true,
});

/** The `posted` payments on a record, under those that still wait on this phone. */
export const usePayments = (kind, refId, posted) => {
  const commands = usePendingCommands('payment');
  const waiting = useShop(
    shop =>
      commands
        .filter(({ body }) => body.kind === kind && body.refId === refId)
        .map(command => asPayment(command, shop.get('account', command.body.accountId)))
        .reverse(),
    [commands, kind, refId]
  );

  return useMemo(() => {
    const rows = posted ?? [];
    // The server may have a payment whose answer was lost.
    const known = new Set(rows.map(payment => payment.clientId));
    return [...waiting.filter(payment => !known.has(payment.clientId)), ...rows];
  }, [waiting, posted]);
};
