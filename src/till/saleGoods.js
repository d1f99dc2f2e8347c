/** What a priced cart sells, and for how much: the part of its sale that the owner is asked about. */
export const saleGoodsOf = (cart, { rows, currency }) => ({
  id: cart.saleId,
  warehouseId: cart.warehouseId,
  currency,
  rate: cart.rate ?? undefined,
  lines: rows.map(({ line, cost: { qty, price, total } }) => ({
    productId: line.productId,
    serialId: line.serialId ?? undefined,
    serialCode: line.serialCode ?? undefined,
    qty,
    price,
    total,
  })),
});
