/** Each section's main screen and icon. Its title is `common:sections.<name>`. */
export const SECTIONS = {
  home: { route: 'Home', icon: 'home-outline' },
  sale: { route: 'Sale', icon: 'barcode-scan' },
  salesHistory: { route: 'SalesHistory', icon: 'receipt-text-clock-outline' },
  debtBook: { route: 'DebtBook', icon: 'notebook-outline' },
  contracts: { route: 'Contracts', icon: 'file-sign' },
  collection: { route: 'Collection', icon: 'account-clock-outline' },
  cash: { route: 'Cash', icon: 'wallet-outline' },
  stock: { route: 'Stock', icon: 'package-variant-closed' },
  goodsReceipt: { route: 'GoodsReceipt', icon: 'tray-arrow-down' },
  transfers: { route: 'Transfers', icon: 'truck-outline' },
  movements: { route: 'Movements', icon: 'swap-vertical' },
  suppliers: { route: 'Suppliers', icon: 'handshake-outline' },
  setup: { route: 'Setup', icon: 'cog-outline' },
  reviews: { route: 'Reviews', icon: 'clipboard-alert-outline' },
};
