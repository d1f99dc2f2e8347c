import { RuleError, invalidField } from '../errors.js';
import { linesTotal } from '../money.js';
import { RETURN, returnReads, takeBack } from './return.js';

// An exchange is a sale that brings its own return, so that both are saved or neither is.

const returnOf = ({ exchange, clientId, warehouseId, rate, allowOverdraft }) => ({
  ...exchange,
  clientId,
  warehouseId,
  rate,
  allowOverdraft,
});

export const exchangeReads = (body, get) => (body.exchange ? returnReads(returnOf(body), get) : []);

export const exchangeWrites = exchange => (exchange ? RETURN.writes(exchange) : []);

/** The `entries` of the return that a sale's request brings, and the `summary` that the sale keeps. */
export const exchangeFor = (books, body, facts) => {
  const room = body.contract ? body.contract.downPayment : linesTotal(body.lines);
  if (body.exchange.towards > room) {
    throw invalidField('exchange.towards', 'is more than this sale has to be paid now');
  }
  try {
    const newSale = { id: body.id, currency: body.currency, room };
    const { record, entries } = takeBack(books, returnOf(body), { ...facts, newSale });
    const { id: returnId, exchange, offDebt, paidOut } = record;
    return { entries, summary: { returnId, amount: exchange.amount, offDebt, paidOut } };
  } catch (error) {
    // A refusal's `line` is one of the new sale's.
    if (error instanceof RuleError) {
      const { line: exchangeLine, ...details } = error.details;
      error.details = { ...details, exchangeLine };
    }
    throw error;
  }
};
