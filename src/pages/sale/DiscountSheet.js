import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { editCart } from '../../actions/cart.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { cartReducer, discountSet } from '../../reducers/cart.js';
import { priceCart } from '../../till/cartPricing.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { KeyboardScanner } from './KeyboardScanner.js';

const COMMON_PERCENTS = [0, 3, 5, 10, 15];

const DiscountPreview = ({ cart, percent }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const [before, after] = [0, percent].map(off => priceCart(cartReducer(cart, discountSet(off))));
  const money = amount => format.money(amount, after.currency);

  return (
    <DetailSection>
      <DetailLine label={t('discount.before')} value={money(before.total)} />
      <DetailLine label={t('common:total')} value={money(after.total)} strong />
      {after.rows.map(({ line, total, cost }) => (
        <DetailLine
          key={line.id}
          label={line.name}
          value={money(total)}
          note={
            line.typedPrice?.includesDiscount
              ? t('discount.typed')
              : cost.stopsAtMinimum && t('discount.stopped')
          }
        />
      ))}
    </DetailSection>
  );
};

/** Takes a percent off the whole cart, showing each line's total before it is applied. */
export const DiscountSheet = ({ cart, onScan, onClose }) => {
  const { t } = useTranslation('sale');
  const dispatch = useDispatch();
  const options = COMMON_PERCENTS.map(value => ({ value, label: `${value}%` }));

  const save = ({ percent }) => {
    dispatch(editCart(discountSet(percent ?? 0)));
    onClose();
  };

  return (
    <FullSheet title={t('discount.title')} onClose={onClose}>
      <KeyboardScanner onScan={onScan} />
      <ShopForm
        fields={[{ name: 'percent', type: 'percent', max: 100, label: t('discount.percent') }]}
        initialValues={{ percent: cart.discountPct || null }}
        guardLeaving={false}
        submitLabel={t('apply')}
        onSubmit={save}
        below={({ percent }, change) => (
          <>
            <ChoiceChips
              label={t('discount.title')}
              options={options}
              value={percent}
              onChange={value => change('percent', value)}
            />
            <DiscountPreview cart={cart} percent={percent ?? 0} />
          </>
        )}
      />
    </FullSheet>
  );
};
