import { APPROVAL_ROUTES } from './approvals/routes.js';
import { BATCH_ROUTES } from './batches/routes.js';
import { CASH_ROUTES } from './cash/routes.js';
import { QUEUEABLE_ROUTES } from './commands/queueableRoutes.js';
import { COMPANY_ROUTES } from './companies/routes.js';
import { CONTRACT_ROUTES } from './contracts/routes.js';
import { CUSTOMER_ROUTES } from './customers/routes.js';
import { EMPLOYEE_ROUTES } from './employees/routes.js';
import { FEED_ROUTES } from './feed/routes.js';
import { OPENING_ROUTES } from './openings/routes.js';
import { PAYMENT_ROUTES } from './payments/routes.js';
import { PRODUCT_ROUTES } from './products/routes.js';
import { withRestoreRoutes } from './restore/routes.js';
import { REVERSAL_ROUTES } from './reversals/routes.js';
import { RETURN_ROUTES } from './returns/routes.js';
import { REVIEW_ROUTES } from './reviews/routes.js';
import { SALE_ROUTES } from './sales/routes.js';
import { SERIAL_ROUTES } from './serials/routes.js';
import { STATUS_ROUTES } from './status/routes.js';
import { STOCK_ROUTES } from './stock/routes.js';
import { SUPPLIER_ROUTES } from './suppliers/routes.js';
import { TRANSFER_ROUTES } from './transfers/routes.js';
import { WAREHOUSE_ROUTES } from './warehouses/routes.js';
import { WRITE_ROUTES } from './writes/routes.js';

const BUSINESS_ROUTES = [
  ...APPROVAL_ROUTES,
  ...BATCH_ROUTES,
  ...CASH_ROUTES,
  ...COMPANY_ROUTES,
  ...CONTRACT_ROUTES,
  ...CUSTOMER_ROUTES,
  ...EMPLOYEE_ROUTES,
  ...FEED_ROUTES,
  ...OPENING_ROUTES,
  ...PAYMENT_ROUTES,
  ...PRODUCT_ROUTES,
  ...QUEUEABLE_ROUTES,
  ...REVERSAL_ROUTES,
  ...RETURN_ROUTES,
  ...REVIEW_ROUTES,
  ...SALE_ROUTES,
  ...SERIAL_ROUTES,
  ...STATUS_ROUTES,
  ...STOCK_ROUTES,
  ...SUPPLIER_ROUTES,
  ...TRANSFER_ROUTES,
  ...WAREHOUSE_ROUTES,
  ...WRITE_ROUTES,
];

/** Every route that needs a session. */
export const SHOP_ROUTES = withRestoreRoutes(BUSINESS_ROUTES);
