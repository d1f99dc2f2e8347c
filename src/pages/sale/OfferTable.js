import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormat } from '../../parts/wording/useFormat.js';
import { ColumnHeader } from '../../widgets/list/ColumnHeader.js';
import { RecordRow } from '../../widgets/list/RecordRow.js';
import { StateMessage } from '../../widgets/StateMessage.js';

const offerColumns = (title, t, format) => {
  const describeStock = ({ product, serial, qty, reserver, stock, elsewhere }) => {
    if (reserver)
      return t('catalogue:heldBy', { code: serial.codes.join(' · '), name: reserver.name });
    if (serial) return serial.codes.join(' · ');
    if (qty) return t('catalogue:unknown.isLabel', { qty: format.qty(qty, product.unit) });
    if (product.service) return t('catalogue:service.tag');
    if (stock > 0) return t('search.inStock', { qty: format.qty(stock, product.unit) });
    return elsewhere.map(({ name, qty }) => `${name}: ${format.qty(qty, product.unit)}`).join(', ');
  };
  const stockTag = ({ product, serial, reserver, stock }) => {
    if (reserver) return { label: t('stock:serialStatus.reserved'), tone: 'accent' };
    if (serial) return serial.status === 'sold' && { label: t('search.sold'), tone: 'bad' };
    return stock <= 0 && !product.service && { label: t('search.noneHere'), tone: 'bad' };
  };
  return [
    { key: 'name', title, text: offer => offer.product.name, subtext: describeStock },
    {
      key: 'price',
      title: t('price.title'),
      align: 'right',
      text: offer => format.money(offer.price, offer.currency),
      tag: stockTag,
    },
  ];
};

/**
 * A short list of goods to tap, with `children` below it. Rows are keyed by their place and not
 * virtualised, so that a keystroke only rewrites their words and measures nothing. It returns
 * to its top whenever it is `showing` something new.
 */
export const OfferTable = ({ title, offers, showing, empty, onPick, children }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const columns = useMemo(() => offerColumns(title, t, format), [title, t, format]);
  const list = useRef(null);

  useLayoutEffect(() => {
    if (showing) list.current.scrollTo({ y: 0, animated: false });
  }, [showing]);

  return (
    <>
      {offers.length > 0 && <ColumnHeader columns={columns} />}
      <ScrollView ref={list} keyboardShouldPersistTaps="handled" style={styles.list}>
        {offers.map((offer, place) => (
          <RecordRow
            key={place}
            item={offer}
            columns={columns}
            isStriped={place % 2 === 1}
            onPress={onPick}
          />
        ))}
        {offers.length === 0 && <StateMessage {...empty} />}
        {children}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
});
