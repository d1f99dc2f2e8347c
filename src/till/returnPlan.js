import { RuleError } from '../../domain/errors.js';
import { previewCommand } from '../database/decideCommand.js';
import { paymentWays } from './paymentWays.js';

/** The ways that money can go back at a warehouse. Any drawer that could be this phone's is one. */
export const refundWays = (warehouseId, context) => {
  const { ways, drawers } = paymentWays(
    { warehouseId, rate: context.shop.company().usdRate },
    context
  );
  const undecided = Object.values(drawers)
    .flatMap(({ drawer, choices }) => (drawer ? [] : choices))
    .filter(account => !ways.some(way => way.account === account))
    .map(account => ({ id: account.id, account, currency: account.currency, kind: 'drawer' }));
  return [...undecided, ...ways];
};

/** Money goes back as it came: onto the same card, or from this phone's drawer in that currency. */
export const usualRefundWay = ({ tenders: [first] }, ways) =>
  ways.find(({ account }) => account.id === first?.accountId) ??
  [first?.currency, 'UZS']
    .map(currency => ways.find(way => way.isOwnDrawer && way.currency === currency))
    .find(Boolean);

/**
 * What a return of a `sale` would do: its `record`, and the `body` that says what it hands over.
 * Otherwise, the `problem` in its way. With no account, its refund is left as `owedBack`.
 */
export const planReturn = (sale, request, { shop, employee, now }) => {
  const body = { ...request, saleId: sale.id, rate: shop.company().usdRate ?? undefined };
  const asked = { kind: 'return', body: { ...body, amount: body.accountId ? null : 0 }, sale };
  try {
    const record = previewCommand(shop, asked, { at: now, actor: employee });
    const accountId = record.offDebt < record.totalUzs ? body.accountId : undefined;
    return { record, body: { ...body, accountId, amount: record.paidOut?.amount ?? 0 } };
  } catch (problem) {
    if (problem instanceof RuleError) return { problem };
    throw problem;
  }
};
