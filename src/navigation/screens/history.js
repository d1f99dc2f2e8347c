import { SaleDetailPage } from '../../pages/history/SaleDetailPage.js';
import { SalesHistoryPage } from '../../pages/history/SalesHistoryPage.js';

const sections = ['salesHistory'];

/** The screens of sales history. */
export const HISTORY_SCREENS = [
  { name: 'SalesHistory', component: SalesHistoryPage, sections },
  { name: 'SaleDetail', component: SaleDetailPage, sections, title: 'common:sections.sale' },
];
