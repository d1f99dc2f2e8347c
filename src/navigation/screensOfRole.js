import { sectionsOf } from '../../domain/roles.js';
import { ADMIN_SCREENS } from './screens/admin.js';
import { HISTORY_SCREENS } from './screens/history.js';
import { MONEY_SCREENS } from './screens/money.js';
import { STOCK_SCREENS } from './screens/stock.js';
import { TILL_SCREENS } from './screens/till.js';
import { SECTIONS } from './sections.js';

const ALL_SCREENS = [
  ...ADMIN_SCREENS,
  ...TILL_SCREENS,
  ...HISTORY_SCREENS,
  ...STOCK_SCREENS,
  ...MONEY_SCREENS,
];

/** A tab bar holds five. A role's other sections open from Home's tiles. */
const TAB_SECTIONS = {
  owner: ['home', 'sale', 'salesHistory', 'stock', 'cash'],
  cashier: ['home', 'sale', 'salesHistory', 'debtBook', 'contracts'],
  storekeeper: ['home', 'stock', 'goodsReceipt', 'transfers', 'movements'],
  collector: ['home', 'collection'],
};

const withTitle = screen => {
  const mainOf = Object.keys(SECTIONS).find(section => SECTIONS[section].route === screen.name);
  return { title: `common:sections.${mainOf}`, mainOf, ...screen };
};

/** The screens that a role may open, as `{ tabs, stacked }`. No other screen is ever registered. */
export const screensOfRole = role => {
  const sections = ['home', ...sectionsOf(role)];
  const screens = ALL_SCREENS.filter(screen =>
    screen.sections.some(section => sections.includes(section))
  ).map(withTitle);
  const tabs = TAB_SECTIONS[role].flatMap(section =>
    screens.filter(screen => screen.mainOf === section)
  );
  return { tabs, stacked: screens.filter(screen => !tabs.includes(screen)) };
};
