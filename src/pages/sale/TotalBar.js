import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CURRENCIES } from '../../../domain/money.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { currencySet } from '../../reducers/cart.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { CartTotal } from './CartTotal.js';
import { useCartActions } from './useCartActions.js';
import { WithTill } from './useTill.js';

const TillFoot = ({ hasLines, isInstallment, onHaggle, onScan, onPay }) => {
  const { t } = useTranslation('sale');
  const { edit } = useCartActions();
  const currencies = useMemo(
    () =>
      CURRENCIES.map(value => ({
        value,
        label: value,
        disabled: value === 'USD' && isInstallment,
      })),
    [isInstallment]
  );
  const chooseCurrency = useCallback(currency => edit(currencySet(currency)), [edit]);
  const toggle = { label: t('currency.title'), options: currencies, onChange: chooseCurrency };

  return (
    <>
      <WithTill>
        {till => (
          <CartTotal till={till} onPress={onHaggle}>
            <SegmentedToggle {...toggle} value={till.review.currency} style={styles.toggle} />
          </CartTotal>
        )}
      </WithTill>
      <View style={styles.buttons}>
        {onScan && (
          <ActionButton
            variant="outlined"
            icon="barcode-scan"
            label={t('camera.open')}
            onPress={onScan}
            style={styles.button}
          />
        )}
        <ActionButton
          label={t('pay.open')}
          disabled={!hasLines}
          onPress={onPay}
          style={styles.button}
        />
      </View>
    </>
  );
};

/** The foot of the till, under the thumb: currency, total, the camera and the way to payment. */
export const TotalBar = memo(TillFoot);

const styles = StyleSheet.create({
  toggle: { minWidth: 100 },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
