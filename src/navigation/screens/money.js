import { AccountHistoryPage } from '../../pages/cash/AccountHistoryPage.js';
import { CashCountPage } from '../../pages/cash/CashCountPage.js';
import { CashPage } from '../../pages/cash/CashPage.js';
import { CollectionPage } from '../../pages/collection/CollectionPage.js';
import { PaymentEntryPage } from '../../pages/collection/PaymentEntryPage.js';
import { ContractDetailPage } from '../../pages/contracts/ContractDetailPage.js';
import { ContractsPage } from '../../pages/contracts/ContractsPage.js';
import { DebtBookPage } from '../../pages/debts/DebtBookPage.js';
import { DebtorPage } from '../../pages/debts/DebtorPage.js';
import { PaymentReceiptPage } from '../../pages/debts/PaymentReceiptPage.js';

/** The screens of contracts, collection, cash and debts. */
export const MONEY_SCREENS = [
  { name: 'Contracts', component: ContractsPage, sections: ['contracts'] },
  {
    name: 'ContractDetail',
    component: ContractDetailPage,
    sections: ['contracts', 'collection'],
    title: 'money:contract.title',
  },
  { name: 'Collection', component: CollectionPage, sections: ['collection'] },
  {
    name: 'PaymentEntry',
    component: PaymentEntryPage,
    sections: ['collection'],
    title: 'money:payment.title',
  },
  {
    name: 'PaymentReceipt',
    component: PaymentReceiptPage,
    sections: ['contracts', 'collection', 'debtBook'],
    title: 'sale:receipt.title',
  },
  { name: 'Cash', component: CashPage, sections: ['cash'] },
  {
    name: 'AccountHistory',
    component: AccountHistoryPage,
    sections: ['cash'],
    title: 'common:account',
  },
  { name: 'CashCount', component: CashCountPage, sections: ['cash'], title: 'drawer:title' },
  { name: 'DebtBook', component: DebtBookPage, sections: ['debtBook'] },
  { name: 'Debtor', component: DebtorPage, sections: ['debtBook'], title: 'common:customer' },
];
