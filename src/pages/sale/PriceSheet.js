import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { editCart, setLinePrice } from '../../actions/cart.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { priceTyped } from '../../reducers/cart.js';
import { isScannedAmount } from '../../till/scannedAmount.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DeclaredForm } from '../../widgets/form/DeclaredForm.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { HiddenFigure } from '../../widgets/HiddenFigure.js';
import { useOverrideQuestion } from './useAgreement.js';
import { useTillErrorText } from './useTillErrorText.js';

/** Edits one line's price. Under the minimum the owner confirms it, and a cashier can ask. */
export const PriceSheet = ({ row, till: { cart, context }, onRemove, onAskOwner, onClose }) => {
  const { t } = useTranslation('sale');
  const dispatch = useDispatch();
  const confirmOverride = useOverrideQuestion();
  const format = useFormat();
  const errorText = useTillErrorText();
  const { line, minimum } = row;
  const { currency } = cart;
  const isOwner = context.employee.role === 'owner';
  const money = amount => format.money(amount, currency);

  const save = async ({ price }) => {
    // A price that was only converted for show must not replace the one it came from.
    if (price === row.price && !row.problem) return onClose();
    const isOverride = price < minimum && isOwner;
    if (isOverride && !(await confirmOverride(money(price)))) return false;
    dispatch(setLinePrice(line.id, price, { belowMinConfirmed: isOverride }));
    return onClose();
  };

  const askOwner = price => {
    dispatch(setLinePrice(line.id, price, { willAskOwner: true }));
    onAskOwner();
  };

  const restore = () => {
    dispatch(editCart(priceTyped({ lineId: line.id, price: null })));
    onClose();
  };

  const remove = () => {
    onClose();
    onRemove(line);
  };

  const field = {
    name: 'price',
    type: 'amount',
    label: t('price.title'),
    currency,
    required: true,
    autoFocus: true,
    validate: price =>
      isScannedAmount(context.shop, price, currency) && t('refusal.scanned_amount'),
  };

  return (
    <FullSheet title={line.name} onClose={onClose}>
      <DeclaredForm
        fields={[field]}
        initialValues={{ price: row.price }}
        guardLeaving={false}
        errorFields={{ below_min_price: 'price' }}
        describeError={errorText}
        onSubmit={save}
        below={({ price }) => (
          <>
            {!isOwner && typeof price === 'number' && price < minimum && (
              <ActionButton
                variant="outlined"
                icon="shield-account-outline"
                label={t('haggle.askOwner')}
                onPress={() => askOwner(price)}
              />
            )}
            <DetailLine label={t('price.listed')} value={money(row.listedPrice)} />
            <HiddenFigure label={t('price.minimum')} value={money(minimum)} />
            {(line.typedPrice || line.agreed) && (
              <ActionButton variant="outlined" label={t('price.restore')} onPress={restore} />
            )}
            <ActionButton
              variant="danger"
              icon="trash-can-outline"
              label={t('cart.remove', { name: line.name })}
              onPress={remove}
            />
          </>
        )}
      />
    </FullSheet>
  );
};
