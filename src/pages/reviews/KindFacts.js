import { useTranslation } from 'react-i18next';

import { lineFigures } from '../../../domain/money.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useServices } from '../../hooks/useServices.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { lineSum } from '../../parts/receipts/saleReceipt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';

// The lines that only one kind of review has. Any field of a held command's body may be missing.

/** A line for each `[label, value]` that has a value. */
export const FactLines = ({ facts }) =>
  facts.map(([label, value], index) =>
    value ? <DetailLine key={index} label={label} value={value} /> : null
  );

/** A sale's goods, and where its money went. `total` is missing if a line's is past the limit. */
export const SaleFacts = ({ body, total }) => {
  const { t } = useTranslation('reviews');
  const { shop } = useServices();
  const format = useFormat();
  const { accountOf } = useAccounts();
  const { lines = [], tenders, change, accountId, contract, payType } = body;

  const moneyFact = (label, entry) => {
    const { name = t('unknownAccount'), currency } = accountOf(entry.accountId) ?? {};
    const amount = entry.amount && format.money(entry.amount, currency);
    return amount ? [`${label}: ${name}`, amount] : [label, name];
  };

  return (
    <>
      <FactLines facts={[[t('common:warehouse'), shop.get('warehouse', body.warehouseId)?.name]]} />
      {lines.map((line, index) => (
        <DetailLine
          key={index}
          label={shop.get('product', line.productId)?.name ?? t('deletedProduct')}
          value={
            total
              ? lineSum({ qty: line.qty, ...lineFigures(line) }, body.currency, format)
              : format.qty(line.qty)
          }
          note={line.serialCode}
        />
      ))}
      <FactLines
        facts={[
          [t('payType'), payType && payType !== 'cash' && t(`sale:payType.${payType}`)],
          [t('downPayment'), contract?.downPayment && format.money(contract.downPayment)],
          ...(tenders ?? (accountId ? [{ accountId }] : [])).map(each =>
            moneyFact(t('paid'), each)
          ),
          ...(change ? [moneyFact(t('change'), change)] : []),
        ]}
      />
    </>
  );
};

/** A payment's or cash operation's accounts and words. */
export const MoneyFacts = ({ body }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { accountOf } = useAccounts();
  return (
    <FactLines
      facts={[
        [t('common:account'), accountOf(body.accountId)?.name],
        [t('toAccount'), accountOf(body.toAccountId)?.name],
        [t('rate'), body.rate && format.rate(body.rate)],
        [t('category'), body.category],
      ]}
    />
  );
};

/** What a count found, and its difference before and after the late entries. */
export const CountFacts = ({ body }) => {
  const { t } = useTranslation('reviews');
  const { shop } = useServices();
  const format = useFormat();
  const { openScreen } = useScreens();
  const { productId, warehouseId } = body;
  const product = shop.get('product', productId);
  const qty = figure => format.qty(figure, product?.unit);
  const signed = figure => `${figure > 0 ? '+' : ''}${qty(figure)}`;

  return (
    <>
      <DetailLine
        label={product?.name ?? t('deletedProduct')}
        value={shop.get('warehouse', warehouseId)?.name}
        onPress={() => openScreen('Product', { productId, warehouseId })}
      />
      <FactLines
        facts={[
          [t('reason'), body.reason],
          [t('count.counted'), qty(body.counted)],
          [t('count.firstDifference'), signed(body.firstDifference)],
          [t('count.difference'), signed(body.difference)],
        ]}
      />
    </>
  );
};
