import { CASH_COUNT } from './cashCount.js';
import { CASH_OP } from './cashOp.js';
import { CONTACTS, CUSTOMER } from './customer.js';
import { PAYMENT } from './payment.js';
import { RETURN } from './return.js';
import { SALE } from './sale.js';

/** Every command that a phone can queue, by its kind. */
export const COMMANDS = Object.fromEntries(
  [SALE, RETURN, PAYMENT, CASH_OP, CASH_COUNT, CUSTOMER, CONTACTS].map(command => [
    command.kind,
    command,
  ])
);
