import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { linesTotal } from '../../../domain/money.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { useFormat } from './useFormat.js';

const titleOf = ({ kind, body }, t) => {
  if (kind === 'sale') return t('command.sale', { reference: body.reference ?? '' }).trim();
  if (kind === 'payment') return t(`command.payment.${body.kind}`);
  if (kind === 'cashOp') return t(`command.cashOp.${body.type}`);
  return t('command.customer', { name: body.name });
};

const partyOf = ({ kind, refId, customerId }, shop) => {
  if (kind === 'contract') return shop.get('contract', refId)?.customer?.name;
  if (kind === 'supplier') return shop.get('supplier', refId)?.name;
  return shop.get('customer', customerId ?? refId)?.name;
};

// A sale may be held for the very reason that its total is past the limit.
const saleAmount = ({ lines, currency }, format) => {
  try {
    return format.money(linesTotal(lines), currency);
  } catch {
    return undefined;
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
      const { kind, body } = command;
      const title = titleOf(command, t);
      if (kind === 'customer') return { title };
      const party = partyOf(body, shop);
      if (kind === 'sale') return { title, party, amount: saleAmount(body, format) };
      const account = accounts.find(({ id }) => id === body.accountId);
      return { title, party, amount: format.money(body.amount, account?.currency) };
    },
    [t, format, shop, accounts]
  );
};
