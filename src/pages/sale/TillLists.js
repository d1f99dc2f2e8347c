import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../../globalStyles/palette.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { BestSellerStrip, BestSellerTable, useBestSellers } from './BestSellers.js';
import { FoundGoods } from './FoundGoods.js';

/**
 * The cart (`children`), or the goods to pick from while it is empty or search is open. The cart
 * and the best sellers stay mounted, as each sale goes back and forth between them. Each of the
 * `removals`, like a missed scan that is closed, brings another row under the finger.
 */
export const TillLists = ({
  cart,
  search: { isOpen, query, pick },
  removals,
  hasStrip,
  onAdd,
  children,
}) => {
  const { warehouseId, currency, payType, rate } = cart;
  const terms = useMemo(
    () => ({ warehouseId, currency, payType, rate }),
    [warehouseId, currency, payType, rate]
  );
  const bestSellers = useBestSellers(terms);
  const isOffering = isOpen || cart.lines.length === 0;
  const isIdle = isOffering && !query;

  return (
    <DoubleTapGuard changedBy={`${removals}/${cart.misses.length}`} style={styles.fill}>
      {/* Covered and not hidden, as a list with no layout takes its rows for 0 high. */}
      <View
        aria-hidden={isOffering}
        inert={isOffering}
        collapsable={false}
        style={[styles.fill, isOffering && styles.covered]}
      >
        {children}
        <View style={!hasStrip && styles.gone}>
          <BestSellerStrip {...bestSellers} onPick={onAdd} />
        </View>
      </View>
      <View style={isIdle ? styles.cover : styles.gone}>
        <BestSellerTable {...bestSellers} isShown={isIdle} onPick={pick} />
      </View>
      {query ? (
        <View style={styles.cover}>
          <FoundGoods query={query} terms={terms} onPick={pick} />
        </View>
      ) : null}
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0 },
  cover: { position: 'absolute', inset: 0, backgroundColor: PALETTE.white },
  gone: { display: 'none' },
});
