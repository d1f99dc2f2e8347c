import { memo, use, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PALETTE } from '../../globalStyles/palette.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { BestSellerStrip, BestSellerTable, useBestSellers } from './BestSellers.js';
import { FoundGoods } from './FoundGoods.js';
import { SearchContext } from './TillSearch.js';
import { TillContext } from './useTill.js';

/** In lines of text, a screen lower than this has no room for best sellers under the cart. */
const LEAST_HEIGHT_FOR_STRIP = 560;

const Results = ({ terms }) => {
  const { query, pick } = use(SearchContext);
  return <FoundGoods query={query} terms={terms} onPick={pick} />;
};

const Layers = ({ terms, isOffering, hasQuery, shifts, hasStrip, onPick, onAdd, children }) => {
  const { height, fontScale } = useWindowDimensions();
  const bestSellers = useBestSellers(terms);
  const isIdle = isOffering && !hasQuery;
  const isStripShown = hasStrip && height / fontScale >= LEAST_HEIGHT_FOR_STRIP;

  return (
    <DoubleTapGuard changedBy={shifts} style={styles.fill}>
      {/* Covered and not hidden, so that coming back lays nothing out anew. */}
      <View
        aria-hidden={isOffering}
        inert={isOffering}
        collapsable={false}
        style={[styles.fill, isOffering && styles.covered]}
      >
        {children}
        <View style={!isStripShown && styles.gone}>
          <BestSellerStrip {...bestSellers} onPick={onAdd} />
        </View>
      </View>
      <View style={isIdle ? styles.cover : styles.gone}>
        <BestSellerTable {...bestSellers} isShown={isIdle} onPick={onPick} />
      </View>
      {hasQuery && (
        <View style={styles.cover}>
          <Results terms={terms} />
        </View>
      )}
    </DoubleTapGuard>
  );
};

const SteadyLayers = memo(Layers);

/**
 * The cart (`children`), or the goods to pick from while it is empty or search is open. The cart
 * and the best sellers stay mounted, as each sale goes back and forth between them. Each of the
 * `removals`, like a missed scan that is closed, brings another row under the finger.
 */
export const TillLists = ({ removals, ...layers }) => {
  const { cart, context } = use(TillContext);
  const { isOpen, query, pick } = use(SearchContext);
  const { warehouseId, currency, payType, rate } = cart;
  const terms = useMemo(
    () => ({ warehouseId, currency, payType, rate }),
    [warehouseId, currency, payType, rate]
  );

  return (
    <SteadyLayers
      {...layers}
      terms={terms}
      // Has the best sellers' stock catch up with the till, while a receipt still covers them.
      shopVersion={context.shop.version()}
      isOffering={isOpen || cart.lines.length === 0}
      hasQuery={query !== ''}
      shifts={`${removals}/${cart.misses.length}`}
      onPick={pick}
    />
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0 },
  cover: { position: 'absolute', inset: 0, backgroundColor: PALETTE.white },
  gone: { display: 'none' },
});
