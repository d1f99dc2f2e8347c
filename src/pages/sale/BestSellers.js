import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { idleOffers } from '../../till/offers.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { OfferTable } from './OfferTable.js';

const MOST_IN_STRIP = 8;

/** The `offers` to show with nothing typed, priced on the cart's `terms`, and their `title`. */
export const useBestSellers = terms => {
  const { t } = useTranslation('sale');
  const bestSellers = useQuery('/best-sellers', { warehouseId: terms.warehouseId }).data?.items;
  const offers = useShop(
    shop => idleOffers(shop, terms, bestSellers?.map(item => item.productId) ?? []),
    [bestSellers, terms]
  );
  const hasSold = bestSellers?.length > 0;
  return useMemo(
    () => ({ offers, title: hasSold ? t('search.bestSellers') : t('search.goods') }),
    [offers, hasSold, t]
  );
};

const Table = ({ offers, title, isShown, onPick }) => {
  const { t } = useTranslation('sale');

  return (
    <OfferTable
      title={title}
      offers={offers}
      showing={isShown}
      empty={{ icon: 'package-variant', text: t('search.noProducts') }}
      onPick={onPick}
    />
  );
};

/** The best sellers with their prices and stock, in place of an empty cart. */
export const BestSellerTable = memo(Table);

const Chip = ({ product, onPick }) => {
  const { t } = useTranslation('sale');
  const { name } = product;
  return (
    <ChoiceChip
      keepsFocus
      label={`+ ${name}`}
      spokenLabel={t('cart.add', { name })}
      onPress={() => onPick({ product })}
    />
  );
};

const SteadyChip = memo(Chip);

const Strip = ({ offers, title, onPick }) => (
  <ScrollView
    horizontal
    aria-label={title}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.chips}
  >
    {offers
      .filter(({ product, stock }) => stock > 0 || product.service)
      .slice(0, MOST_IN_STRIP)
      .map(({ product }) => (
        <SteadyChip key={product.id} product={product} onPick={onPick} />
      ))}
  </ScrollView>
);

/** The first few that are in stock, in one row under the cart's lines. */
export const BestSellerStrip = memo(Strip);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: PALETTE.white },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.sm },
});
