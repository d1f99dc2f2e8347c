import { useTranslation } from 'react-i18next';

import { sumAmounts } from '../../../domain/money.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { HiddenFigure } from '../../widgets/HiddenFigure.js';
import { useFormat } from '../wording/useFormat.js';

const goodsOf = ({ name, qty, unit }, format) => `${name} ×\u00a0${format.qty(qty, unit)}`;

const underMinimum = ({ minTotal, total }) => (minTotal > total ? minTotal - total : 0);

const AskedSale = ({ shown: { lines, total, currency, customerName }, isBeforeBuyer }) => {
  const { t } = useTranslation('approvals');
  const format = useFormat();
  const money = amount => format.money(amount, currency);
  const listTotal = sumAmounts(lines.map(line => line.listTotal));

  return (
    <>
      <DetailLine
        strong
        label={t('sale.total')}
        value={money(total)}
        note={listTotal > total && t('sale.listed', { total: money(listTotal) })}
      />
      {isBeforeBuyer && (
        <HiddenFigure
          label={t('sale.underBy')}
          value={money(sumAmounts(lines.map(underMinimum)))}
        />
      )}
      {lines.map((line, index) => {
        const under = underMinimum(line);
        return (
          <DetailLine
            key={index}
            label={goodsOf(line, format)}
            value={money(line.total)}
            tone={under > 0 ? 'bad' : 'heading'}
            note={under > 0 && !isBeforeBuyer && t('sale.under', { amount: money(under) })}
          />
        );
      })}
      {customerName && <DetailLine label={t('common:customer')} value={customerName} />}
    </>
  );
};

const AskedReturn = ({ shown }) => {
  const { t } = useTranslation('approvals');
  const format = useFormat();
  const { saleNumber: number, lines, total, currency, customerName, reason } = shown;
  const { offDebt, paidOut, exchange } = shown;

  return (
    <>
      <DetailLine
        strong
        label={exchange ? t('return.exchange', { number }) : t('return.title', { number })}
        value={format.money(total, currency)}
        note={[customerName, reason].filter(Boolean).join(' · ')}
      />
      {lines.map((line, index) => (
        <DetailLine
          key={index}
          label={goodsOf(line, format)}
          value={lines.length > 1 && format.money(line.total, currency)}
          note={!line.restock && t('return.faulty')}
        />
      ))}
      {offDebt > 0 && <DetailLine label={t('return.offDebt')} value={format.money(offDebt)} />}
      {exchange?.amount > 0 && (
        <DetailLine label={t('return.towards')} value={format.money(exchange.amount)} />
      )}
      {paidOut && (
        <DetailLine
          label={t('return.paidOut', paidOut)}
          value={format.money(paidOut.amount, paidOut.currency)}
        />
      )}
    </>
  );
};

/** What the owner is asked to allow, as the server worked it out. The buyer is not shown the minimum. */
export const RequestSummary = ({ approval: { command, shown }, isBeforeBuyer }) =>
  command === 'sale' ? (
    <AskedSale shown={shown} isBeforeBuyer={isBeforeBuyer} />
  ) : (
    <AskedReturn shown={shown} />
  );
