import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useFormat } from '../../parts/wording/useFormat.js';
import { ColumnHeader } from '../../widgets/list/ColumnHeader.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { OfferRow } from './OfferRow.js';

const offerWords = (t, format) => {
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
  return offer => {
    const tag = stockTag(offer);
    return {
      name: offer.product.name,
      stock: describeStock(offer),
      price: format.money(offer.price, offer.currency),
      tag: tag?.label,
      tagTone: tag?.tone,
    };
  };
};

/**
 * A short list of goods to tap, with `children` below it. Rows are keyed by their place and not
 * virtualised, so that a keystroke only rewrites their words and measures nothing. It returns
 * to its top whenever it is `showing` something new.
 */
export const OfferTable = ({ title, offers, showing, empty, onPick, children }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const columns = useMemo(
    () => [
      { key: 'name', title },
      { key: 'price', title: t('price.title'), align: 'right' },
    ],
    [title, t]
  );
  const wordsOf = offerWords(t, format);
  const pickAt = useLatestCallback(place => onPick(offers[place]));
  const isScrolled = useRef(false);
  const list = useRef(null);

  useLayoutEffect(() => {
    if (showing && isScrolled.current) list.current.scrollTo({ y: 0, animated: false });
  }, [showing]);

  return (
    <>
      {offers.length > 0 && <ColumnHeader columns={columns} />}
      <ScrollView
        ref={list}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      >
        {offers.map((offer, place) => (
          <OfferRow key={place} place={place} {...wordsOf(offer)} onPress={pickAt} />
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
