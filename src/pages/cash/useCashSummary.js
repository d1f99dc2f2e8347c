import { useMemo } from 'react';

import { kindOf } from '../../../domain/accounts.js';
import { businessDay, dayStart, shiftDay } from '../../../domain/businessDay.js';
import {
  earliestSummaryStart,
  isPartOfCount,
  summariseCash,
  takingsOf,
} from '../../../domain/cashSummary.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';

const toInstant = time => new Date(time).toISOString();

/** A period's operations: the phone's own, and the server's sums for the time before its window. */
const useOperations = (from, before) => {
  const recent = useShop(shop => shop.recent('cashOp'), []);
  const since = useShop(shop => shop.recentSince('cashOp'), []);
  const hasRead = useShop(shop => shop.hasRead('cashOp'), []);
  const split = Math.min(since ?? before, before);
  const path = from < split ? '/cash-ops/totals' : null;
  const { data, loading } = useQuery(path, { from: toInstant(from), before: toInstant(split) });

  const operations = useMemo(() => {
    const isWithin = ({ at, datedAt = at }) =>
      Date.parse(datedAt) >= Math.max(from, since) && Date.parse(datedAt) < before;
    return [...recent.filter(isWithin), ...(data?.items ?? [])];
  }, [recent, since, from, before, data]);

  return { operations, isReady: hasRead && !loading, onlySince: path && !data ? split : null };
};

const shareWarehouse = (one, other) =>
  !one.warehouseId || !other.warehouseId || one.warehouseId === other.warehouseId;

/**
 * How an account came to hold what was `expected`, `at` a count or else now: from the count before
 * (`previousAt`), or else from the start of that day. A drawer also has the `takings` of the cashless
 * accounts beside it. Out of the server's reach, it starts no earlier than the phone's history.
 */
export const useCashSummary = ({ accountId, expected, previousAt, at }) => {
  const { usable, accountOf } = useAccounts();
  const today = useToday();
  const end = at ? Date.parse(at) : dayStart(shiftDay(today, 1));
  const start = previousAt ? Date.parse(previousAt) : dayStart(at ? businessDay(at) : today);
  const from = Math.max(start, earliestSummaryStart(end));
  const { operations, isReady, onlySince } = useOperations(from, end);

  return useMemo(() => {
    const account = accountOf(accountId);
    const movedIn = id => operations.filter(each => each.accountId === id);
    const own = movedIn(accountId).filter(each => !previousAt || !isPartOfCount(each));
    const { net, kinds, expenses } = summariseCash(own);
    const isDrawer = account && kindOf(account) === 'drawer' && !account.holderId;
    const takings = usable
      .filter(each => isDrawer && each.kind === 'cashless' && shareWarehouse(each, account))
      .map(each => ({ account: each, amount: takingsOf(movedIn(each.id)) }))
      .filter(({ amount }) => amount !== 0);
    return { isReady, from: onlySince ?? from, opening: expected - net, kinds, expenses, takings };
  }, [accountId, expected, previousAt, operations, isReady, onlySince, from, usable, accountOf]);
};
