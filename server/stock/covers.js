import { fromThousandths } from '../../domain/quantity.js';
import { byMoment, countAfter, countBefore, momentOf } from '../counts/counts.js';
import {
  between,
  closingBalance,
  coverMovements,
  movementsSince,
  seqBefore,
  shelfId,
} from './shelfHistory.js';

// A cover is stock that was added so that late work could post. It is a loan: it goes back as far as
// the shelf, taken in order of time, no longer needs it. The next count settles what is left.

/**
 * What each document did to the shelf in all, and what it still has on loan. A reversal counts at
 * the time of what it reverses, so one that has no document here counts before them all.
 */
const byDocument = rows => {
  const documents = new Map();
  for (const row of rows) {
    const { refId, cause, qtyDelta } = row;
    if (cause === 'reversal' && !documents.has(refId)) continue;
    const document = documents.get(refId) ?? { refId, moment: momentOf(row), net: 0, loan: 0 };
    document.net += qtyDelta;
    if (cause === 'cover') document.loan += qtyDelta;
    documents.set(refId, document);
  }
  return [...documents.values()].sort((a, b) => byMoment(a.moment, b.moment));
};

/** Goes back in time from the `closing` balance. A loan can return only what was spare ever since. */
const repayments = (documents, closing) => {
  const repaid = [];
  let [balance, spare] = [closing, closing];
  for (const { refId, moment, net, loan } of documents.toReversed()) {
    spare = Math.min(spare, balance);
    const qty = Math.min(loan, spare);
    if (qty > 0) {
      repaid.push({ refId, moment, qty });
      spare -= qty;
    }
    balance -= net;
  }
  return repaid;
};

/** The quantity that a document still has on loan from a shelf. */
export const loanOf = async (tables, shelf, refId) => {
  const documents = byDocument(await coverMovements(tables, shelf));
  return fromThousandths(documents.find(each => each.refId === refId)?.loan ?? 0);
};

/** The `{ refId, moment, qty }` of each cover that is no longer needed, in the period of a moment. */
export const coversToTakeBack = async (tables, shelf, moment) => {
  const covers = await coverMovements(tables, shelf);
  if (covers.length === 0) return [];
  const previous = await countBefore(tables, shelfId(shelf), moment);
  const next = await countAfter(tables, shelfId(shelf), moment);
  const [first] = byDocument(between(covers, previous, next)).filter(({ loan }) => loan > 0);
  if (!first) return [];

  const { at, seq } = first.moment;
  const sinceSeq = Math.min(seq - 1, await seqBefore(tables, shelf, at - 1));
  const rows = await movementsSince(tables, shelf, sinceSeq);
  const documents = byDocument(between(rows, previous, next));
  return repayments(documents, await closingBalance(tables, shelf, next));
};
