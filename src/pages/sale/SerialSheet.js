import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShop } from '../../hooks/useShop.js';
import { withCode } from '../../parts/serials/withCode.js';
import { selectParkedCarts } from '../../selectors/carts.js';
import { serialProblem } from '../../till/cartReview.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { SearchField } from '../../widgets/SearchField.js';
import { KeyboardScanner } from './KeyboardScanner.js';

const UNIT_CODE_COLUMNS = [
  {
    key: 'code',
    text: serial => serial.code,
    subtext: serial => serial.codes.slice(1).join(' · '),
  },
];

/** Asks which unit of a serial-tracked product is being sold. */
export const SerialSheet = ({ product, till: { cart, context }, onPick, onScan, onClose }) => {
  const { t } = useTranslation('sale');
  const parked = useSelector(selectParkedCarts);
  const [query, setQuery] = useState('');

  const free = useShop(
    shop => {
      const taken = new Set(
        [cart, ...parked].flatMap(({ lines }) => lines.map(line => line.serialId))
      );
      return shop
        .serialsOf(product.id)
        .filter(serial => serial.status !== 'sold' && !taken.has(serial.id))
        .filter(serial => !serialProblem(serial, cart.warehouseId, context));
    },
    [product, cart, parked, context]
  );
  const shown = useMemo(() => withCode(free, query), [free, query]);

  // A scanner's last keys come with its Enter, so `shown` can still be that of a shorter text.
  const submit = text => {
    const matches = withCode(free, text);
    return text.trim() && matches.length === 1 ? onPick(matches[0]) : onScan(text);
  };

  return (
    <FullSheet
      title={t('serial.which', { name: product.name })}
      onClose={onClose}
      header={
        <SearchField
          label={t('serial.search')}
          value={query}
          onChange={setQuery}
          onSubmit={submit}
        />
      }
    >
      <KeyboardScanner onScan={onScan} />
      <RecordList
        items={shown}
        columns={UNIT_CODE_COLUMNS}
        onPressItem={onPick}
        empty={query ? { icon: 'magnify' } : { icon: 'barcode-off', text: t('serial.none') }}
      />
    </FullSheet>
  );
};
