import { useTranslation } from 'react-i18next';

import { financedAmount } from '../../../domain/contracts.js';
import { useScreens } from '../../hooks/useScreens.js';
import { lineSum } from '../../parts/receipts/saleReceipt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';

/** A sale's goods, its payments, who made it, and any prices that the owner allowed. */
export const SaleSections = ({ sale }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { openScreen } = useScreens();
  const { currency, change, contract } = sale;
  const money = amount => format.money(amount, currency);

  return (
    <>
      <DetailSection title={t('search.goods')}>
        {sale.lines.map((line, index) => (
          <DetailLine
            key={index}
            label={line.name}
            value={money(line.total)}
            note={[lineSum(line, currency, format), line.serialCode].filter(Boolean).join(' · ')}
          />
        ))}
        <DetailLine label={t('common:total')} value={money(sale.total)} strong />
        {currency !== 'UZS' && (
          <DetailLine label={t('receipt.totalInSom')} value={format.money(sale.totalUzs)} />
        )}
      </DetailSection>
      <DetailSection title={t('pay.title')}>
        {sale.exchange ? (
          <DetailLine
            label={t('returns:exchange.fromReturn')}
            value={money(sale.exchange.amount)}
            onPress={() => openScreen('ReturnDetail', { returnId: sale.exchange.returnId })}
          />
        ) : null}
        {sale.tenders.map((tender, index) => (
          <DetailLine
            key={index}
            label={tender.accountName}
            value={format.money(tender.amount, tender.currency)}
          />
        ))}
        {change ? (
          <DetailLine
            label={t('pay.change')}
            value={format.money(change.amount, change.currency)}
            note={change.accountName}
          />
        ) : null}
        {sale.credit > 0 && (
          <DetailLine label={t('pay.onCredit')} value={format.money(sale.credit)} tone="accent" />
        )}
        {contract ? (
          <DetailLine
            label={
              contract.number
                ? t('receipt.contractNumbered', { number: contract.number })
                : t('receipt.contract')
            }
            value={format.money(financedAmount(contract))}
            tone="accent"
            onPress={() => openScreen('ContractDetail', { contractId: contract.id })}
          />
        ) : null}
        {sale.rate ? <DetailLine label={t('receipt.rate')} value={format.rate(sale.rate)} /> : null}
      </DetailSection>
      {sale.overrides.length > 0 && (
        <DetailSection title={t('cart.override')}>
          {sale.overrides.map((override, index) => (
            <DetailLine
              key={index}
              label={override.name}
              value={money(override.price)}
              note={`${t('price.minimum')}: ${format.money(override.minPrice, override.minCurrency)} · ${override.byName} · ${format.dateTime(override.at)}`}
            />
          ))}
        </DetailSection>
      )}
      <DetailSection>
        <DetailLine label={t('history:when')} value={format.dateTime(sale.at)} />
        <DetailLine label={t('history:reference')} value={sale.reference} />
        <DetailLine label={t('receipt.seller')} value={sale.sellerName} />
        {sale.customerName ? (
          <DetailLine
            label={t('common:customer')}
            value={sale.customerName}
            note={format.phone(sale.customerPhone)}
          />
        ) : null}
      </DetailSection>
    </>
  );
};
