import { SaleDetailPage } from '../../pages/history/SaleDetailPage.js';
import { SalesHistoryPage } from '../../pages/history/SalesHistoryPage.js';
import { ReturnDetailPage } from '../../pages/returns/ReturnDetailPage.js';
import { ReturnPage } from '../../pages/returns/ReturnPage.js';
import { SerialStoryPage } from '../../pages/serialStory/SerialStoryPage.js';

const sections = ['salesHistory'];

/** The screens of sales history. */
export const HISTORY_SCREENS = [
  { name: 'SalesHistory', component: SalesHistoryPage, sections },
  { name: 'SaleDetail', component: SaleDetailPage, sections, title: 'common:sections.sale' },
  { name: 'Return', component: ReturnPage, sections, title: 'returns:title' },
  { name: 'ReturnDetail', component: ReturnDetailPage, sections, title: 'returns:title' },
  {
    name: 'SerialStory',
    component: SerialStoryPage,
    sections: [...sections, 'stock'],
    title: 'story:title',
  },
];
