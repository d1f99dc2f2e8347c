import { z } from 'zod';

import { uuid } from './schemas/fields.js';
import { returnSchema } from './schemas/returns.js';
import { saleSchema } from './schemas/sales.js';

/** How long a request waits for the owner, and how long their yes then lasts. */
export const APPROVAL_MS = 30 * 60 * 1000;

const WAY_OF_PAYMENT = ['payType', 'accountId', 'tenders', 'change'];
const OWN_IDS = { clientId: uuid.nullish(), id: uuid.nullish() };

/**
 * The commands that a cashier can ask the owner about. `schema` reads what is asked. The request may
 * leave out the fields of `leftOpen(sent, asked)`: a price is agreed before the buyer pays, and an
 * exchange before they choose.
 */
export const APPROVABLE = {
  sale: {
    schema: saleSchema.partial({ payType: true }).safeExtend(OWN_IDS),
    // Short tenders and a customer would turn a sale that was shown as paid into a debt.
    leftOpen: (sent, { accountId, tenders }) => [
      'reference',
      'exchange',
      ...(accountId || tenders ? [] : ['customerId', ...WAY_OF_PAYMENT]),
    ],
  },
  return: {
    schema: returnSchema.safeExtend({ ...OWN_IDS, forExchange: z.literal(true).nullish() }),
    leftOpen: ({ forExchange }) =>
      forExchange ? ['forExchange', 'warehouseId', 'rate', 'accountId', 'amount'] : [],
  },
};

const NEVER_SHOWN = ['clientId', 'id', 'approvalId'];

const asText = value => JSON.stringify(value, (name, each) => each ?? undefined);

/** Whether a `command` with this body is the one that an approval was asked for. */
export const isAskedFor = (approval, command, body) => {
  if (approval.command !== command) return false;
  const { schema, leftOpen } = APPROVABLE[command];
  const { data } = schema.safeParse(body);
  const mayBeAdded = field => [...leftOpen(data, approval.body), ...NEVER_SHOWN].includes(field);
  const agrees = field => {
    const asked = asText(approval.body[field]);
    return asked === asText(data[field]) || (asked === undefined && mayBeAdded(field));
  };
  return Boolean(data) && Object.keys(schema.shape).every(agrees);
};

/** `waiting`, `allowed`, `refused`, `spent` or `lapsed`. */
export const approvalStateAt = ({ state, at, expiresAt }, time) => {
  // Work that is dated well before the asking is not what the owner allowed.
  const isOutside = time > Date.parse(expiresAt) || time < Date.parse(at) - APPROVAL_MS;
  return ['waiting', 'allowed'].includes(state) && isOutside ? 'lapsed' : state;
};

/** An employee's latest request about this very command, in its state `now`, or null. */
export const findOwnApproval = (approvals, { command, body, employeeId, now }) => {
  const [latest] = approvals
    .filter(each => each.by === employeeId && each.state !== 'spent')
    .filter(each => isAskedFor(each, command, body))
    .sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
  return latest ? { ...latest, state: approvalStateAt(latest, now) } : null;
};
