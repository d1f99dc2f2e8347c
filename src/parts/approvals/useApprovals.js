import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';

import { approvalStateAt, findOwnApproval } from '../../../domain/approvals.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { selectEmployee, selectIsOwner } from '../../selectors/session.js';

/** The requests to the owner that this phone has, each in its state now. It draws again as they lapse. */
export const useApprovals = () => {
  const { shop } = useServices();
  const approvals = useShop(({ all }) => all('approval'), []);
  const [, redraw] = useReducer(count => count + 1, 0);
  const now = shop.now();
  const expiries = approvals.map(({ expiresAt }) => Date.parse(expiresAt));
  const nextExpiry = Math.min(...expiries.filter(expiry => expiry >= now));

  useEffect(() => {
    if (nextExpiry === Infinity) return undefined;
    const timer = setTimeout(redraw, nextExpiry - shop.now() + 1000);
    return () => clearTimeout(timer);
  }, [nextExpiry, shop]);

  return approvals.map(approval => ({ ...approval, state: approvalStateAt(approval, now) }));
};

/** The requests that wait for this employee's answer, the longest wait first. */
export const useRequestsToAnswer = () => {
  const isOwner = useSelector(selectIsOwner);
  return useApprovals()
    .filter(({ state }) => isOwner && state === 'waiting')
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
};

/** The employee's own request about a `command` with this body, or null. */
export const useOwnApproval = (command, body) => {
  const { shop } = useServices();
  const employeeId = useSelector(selectEmployee)?.id;
  return findOwnApproval(useApprovals(), { command, body, employeeId, now: shop.now() });
};
