import { CheckoutPage } from '../../pages/checkout/CheckoutPage.js';
import { SalePage } from '../../pages/sale/SalePage.js';

const sections = ['sale'];

/** The screens of the till. */
export const TILL_SCREENS = [
  { name: 'Sale', component: SalePage, sections },
  { name: 'Checkout', component: CheckoutPage, sections, title: 'sale:pay.title' },
];
