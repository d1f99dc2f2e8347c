import { GoodsReceiptPage } from '../../pages/goodsReceipt/GoodsReceiptPage.js';
import { MovementsPage } from '../../pages/movements/MovementsPage.js';
import { ProductFormPage } from '../../pages/stock/ProductFormPage.js';
import { ProductPage } from '../../pages/stock/ProductPage.js';
import { StockListPage } from '../../pages/stock/StockListPage.js';
import { UnknownCodePage } from '../../pages/stock/UnknownCodePage.js';
import { BatchPage } from '../../pages/suppliers/BatchPage.js';
import { SupplierPage } from '../../pages/suppliers/SupplierPage.js';
import { SuppliersPage } from '../../pages/suppliers/SuppliersPage.js';
import { NewTransferPage } from '../../pages/transfers/NewTransferPage.js';
import { TransferPage } from '../../pages/transfers/TransferPage.js';
import { TransfersPage } from '../../pages/transfers/TransfersPage.js';

/** The screens of the warehouse. */
export const STOCK_SCREENS = [
  { name: 'Stock', component: StockListPage, sections: ['stock'] },
  { name: 'Product', component: ProductPage, sections: ['stock'], title: 'stock:product' },
  {
    name: 'ProductForm',
    component: ProductFormPage,
    sections: ['stock'],
    title: 'stock:newProduct',
  },
  // It counts stock, so it goes with a section that only the owner has.
  {
    name: 'UnknownCode',
    component: UnknownCodePage,
    sections: ['setup'],
    title: 'catalogue:unknown.title',
  },
  { name: 'GoodsReceipt', component: GoodsReceiptPage, sections: ['goodsReceipt'] },
  { name: 'Transfers', component: TransfersPage, sections: ['transfers'] },
  {
    name: 'NewTransfer',
    component: NewTransferPage,
    sections: ['transfers'],
    title: 'stock:transfers.new',
  },
  {
    name: 'Transfer',
    component: TransferPage,
    sections: ['transfers'],
    title: 'stock:transfers.title',
  },
  { name: 'Movements', component: MovementsPage, sections: ['movements'] },
  {
    name: 'Batch',
    component: BatchPage,
    sections: ['movements', 'suppliers'],
    title: 'common:sections.goodsReceipt',
  },
  { name: 'Suppliers', component: SuppliersPage, sections: ['suppliers'] },
  { name: 'Supplier', component: SupplierPage, sections: ['suppliers'], title: 'stock:supplier' },
];
