import { useTranslation } from 'react-i18next';

import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { useSale } from '../../parts/sales/useSale.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { HandBackForm } from './FlaggedPayment.js';
import { FactLines, SaleFacts } from './KindFacts.js';

const ReturnedGoods = ({ saleId, lines = [] }) => {
  const format = useFormat();
  const { data: sale } = useSale(saleId);
  const facts = lines.map(({ line, qty }) => {
    const sold = sale?.lines[line];
    return [sold?.name, sold && format.qty(qty, sold.unit)];
  });
  return <FactLines facts={facts} />;
};

/** What a return took back, why, and which account paid. */
export const ReturnFacts = ({ body }) => {
  const { t } = useTranslation('returns');
  const { accountOf } = useAccounts();

  return (
    <>
      {body.saleId ? <ReturnedGoods {...body} /> : null}
      <FactLines
        facts={[
          [t('reason'), body.reason],
          [t('common:account'), accountOf(body.accountId)?.name],
        ]}
      />
    </>
  );
};

/** An exchange's new sale, and then its return. */
export const ExchangeFacts = ({ body, total }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();

  return (
    <>
      <SaleFacts body={body} total={total} />
      <FactLines
        facts={[
          [t('exchange.fromReturn'), format.money(body.exchange.towards ?? 0, body.currency)],
        ]}
      />
      <ReturnFacts body={body.exchange} />
    </>
  );
};

/** Keeps a flagged return. What its buyer has yet to get goes back. */
export const KeepReturnForm = ({ review, ...formProps }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const owed = review.details.find(({ code }) => code === 'refund_short')?.details.amount ?? 0;

  return (
    <HandBackForm
      review={review}
      action="confirm"
      amount={owed}
      currency="UZS"
      submitLabel={
        owed > 0 ? t('review.handBack', { amount: format.money(owed) }) : t('common:confirm')
      }
      {...formProps}
    />
  );
};
