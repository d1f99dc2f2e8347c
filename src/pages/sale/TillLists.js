import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../../globalStyles/palette.js';
import { BestSellers } from './BestSellers.js';
import { FoundGoods } from './FoundGoods.js';

/**
 * The cart (`children`), or the goods to pick from while it is empty or search is open. The cart
 * and the best sellers stay mounted, as each sale goes back and forth between them.
 */
export const TillLists = ({ cart, search: { isOpen, query, pick }, children }) => {
  const { warehouseId, currency, payType, rate } = cart;
  const terms = useMemo(
    () => ({ warehouseId, currency, payType, rate }),
    [warehouseId, currency, payType, rate]
  );
  const isOffering = isOpen || cart.lines.length === 0;
  const isIdle = isOffering && !query;

  return (
    <View style={styles.fill}>
      {/* Covered and not hidden, as a list with no layout takes its rows for 0 high. */}
      <View
        aria-hidden={isOffering}
        inert={isOffering}
        collapsable={false}
        style={[styles.fill, isOffering && styles.covered]}
      >
        {children}
      </View>
      <View style={isIdle ? styles.cover : styles.gone}>
        <BestSellers isShown={isIdle} terms={terms} onPick={pick} />
      </View>
      {query ? (
        <View style={styles.cover}>
          <FoundGoods query={query} terms={terms} onPick={pick} />
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0 },
  cover: { position: 'absolute', inset: 0, backgroundColor: PALETTE.white },
  gone: { display: 'none' },
});
