// A deed is a function of the scene (`world`, `random`, the phone's `shop`, and `read` for the API,
// which is null out of reach). It gives null if there is no occasion for it, or else:
//
//   says          what the person does, for the trace
//   command       `{ kind, body }` of work that can be queued, or
//   write         `[method, path, body]` of work that needs the server
//   moves         `[place, amount]` for all that changes hands if the phone says that it is done
//   holds         what nobody else touches meanwhile
//   onDone        anything else that it changes in the world, given the server's record
//   next          the deed that the same person then tries first
//   takesMinutes  for a deed whose place in time matters, as no phone knows the time to the second
//   breach        the rule that it breaks, which the owner must then get to see
import { finishRestore, setPassword } from './afterRestore.js';
import { closeDrawer, countAccount } from './cashCounts.js';
import {
  addProduct,
  countShelf,
  receiveGoods,
  sendGoods,
  unloadGoods,
  unloadShortShipment,
} from './goods.js';
import {
  enterPaymentTwice,
  givePaymentBack,
  mendMistake,
  mistypeCashOp,
  mistypeReceipt,
} from './mistakes.js';
import { garbleExpense, handInTakings, paySupplier, spend, takePayment } from './money.js';
import { changePrice, changeRate, dismiss, hire, moveCashier } from './office.js';
import { allowReturn, askAboutReturn, exchangeGoods, finishReturn, takeReturn } from './returns.js';
import { decideReview } from './reviews.js';
import {
  addBuyer,
  bendRule,
  changeAddress,
  makeUpRate,
  pickWrongUnit,
  ringUpByMistake,
  sell,
  sellNails,
} from './selling.js';
import { takeGoodsBack, voidMistake } from './voids.js';

const weighted = (...pairs) => pairs.flatMap(([weight, deed]) => Array(weight).fill(deed));

const DEEDS = {
  cashier: weighted(
    [12, sell],
    [2, sellNails],
    [2, ringUpByMistake],
    [4, pickWrongUnit],
    [1, bendRule],
    [1, makeUpRate],
    [3, takePayment],
    [4, askAboutReturn],
    [6, finishReturn],
    [2, spend],
    [3, closeDrawer],
    [1, garbleExpense],
    [1, enterPaymentTwice],
    [1, mistypeCashOp],
    [1, addBuyer],
    [1, changeAddress]
  ),
  storekeeper: weighted(
    [4, receiveGoods],
    [3, sendGoods],
    [3, unloadGoods],
    [1, addProduct],
    [2, mistypeReceipt]
  ),
  collector: [takePayment],
  owner: weighted(
    [8, countShelf],
    [3, countAccount],
    [5, decideReview],
    [4, voidMistake],
    [4, mendMistake],
    [3, givePaymentBack],
    [4, takeGoodsBack],
    [7, takeReturn],
    [6, exchangeGoods],
    [6, allowReturn],
    [2, changeRate],
    [2, changePrice],
    [1, moveCashier],
    [2, hire],
    [1, dismiss],
    [2, setPassword],
    [1, paySupplier],
    [1, handInTakings]
  ),
};

/** What is still done in the calm, until there is none of it left. */
const CHORES = {
  storekeeper: [unloadShortShipment],
  owner: [decideReview, voidMistake, mendMistake],
};
const CHORES_AFTER_RESTORE = { owner: [setPassword, finishRestore] };

export const deedsOf = role => DEEDS[role];
export const choresOf = (role, { isUnfinished }) =>
  (isUnfinished ? CHORES_AFTER_RESTORE : CHORES)[role] ?? [];

export const DEED_NAMES = [...new Set(Object.values(DEEDS).flat())].map(deed => deed.name);
