import { CashCountFacts } from './CashCountFacts.js';
import { ConfirmSaleForm } from './ConfirmSaleForm.js';
import { KeepPaymentForm, ReturnPaymentSheet, isStanding } from './FlaggedPayment.js';
import { ExchangeFacts, KeepReturnForm, ReturnFacts } from './FlaggedReturn.js';
import { CountFacts, MoneyFacts, SaleFacts } from './KindFacts.js';
import { PostHeldForm } from './PostHeldForm.js';
import { RejectionSheet } from './RejectionSheet.js';
import { SeenForm } from './SeenForm.js';

/**
 * What a kind of review adds to the common page: its `Facts`, and how it is decided once `flagged`.
 * A kind with no row shows its problems and is marked as seen. Its words go in reviews.json.
 */
const KINDS = {
  sale: {
    Facts: SaleFacts,
    flagged: (review, t) => ({
      Form: ConfirmSaleForm,
      Rejection: !review.body.exchange && RejectionSheet,
      rejectLabel: t('reviews:reject.flagged'),
    }),
  },
  payment: {
    Facts: MoneyFacts,
    flagged: (review, t) => ({
      Form: KeepPaymentForm,
      Rejection: isStanding(review) && ReturnPaymentSheet,
      rejectLabel: t('reviews:payment.returnAll', { context: review.body.kind }),
    }),
  },
  cashOp: { Facts: MoneyFacts },
  cashCount: { Facts: CashCountFacts },
  return: { Facts: ReturnFacts, flagged: () => ({ Form: KeepReturnForm }) },
  count: { Facts: CountFacts },
};

export const factsOf = ({ kind, body }) => {
  if (body.exchange) return ExchangeFacts;
  return kind === 'count' && body.accountId ? CashCountFacts : KINDS[kind]?.Facts;
};

/** The `Form` that confirms a review and, if it can be rejected, its `Rejection` and `rejectLabel`. */
export const decisionOf = (review, t) =>
  review.state === 'held'
    ? { Form: PostHeldForm, Rejection: RejectionSheet, rejectLabel: t('reviews:reject.held') }
    : (KINDS[review.kind]?.flagged?.(review, t) ?? { Form: SeenForm });
