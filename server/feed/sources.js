import { shiftDay } from '../../domain/businessDay.js';
import {
  EVERYONE,
  GOODS_HANDLERS,
  MONEY_TAKERS,
  OWNER,
  SELLERS,
  STOCK_KEEPERS,
  boundWarehouseId,
} from '../../domain/roles.js';
import { listedApprovalRows, toListedApproval } from '../approvals/approvalRows.js';
import { ACCOUNT_KIND } from '../cash/accountKind.js';
import { toCompany } from '../companies/companies.js';
import { contractRows, toContract } from '../contracts/contracts.js';
import { CUSTOMER_KIND } from '../customers/customerKind.js';
import { EMPLOYEE_KIND } from '../employees/employeeKind.js';
import { PRODUCT_KIND } from '../products/productKind.js';
import { tableOf } from '../records/findRecord.js';
import { noticeRows, toNotice } from '../reviews/notices.js';
import { openReviewRows, toPaymentInReview, toReview } from '../reviews/reviews.js';
import { dayTotalRows } from '../sales/saleTotals.js';
import { toSerial } from '../serials/serials.js';
import { toStock } from '../stock/shelfHistory.js';
import { whereGiven } from '../storage/companyTables.js';
import { fieldOf } from '../storage/paging.js';
import { SUPPLIER_KIND } from '../suppliers/supplierKind.js';
import { WAREHOUSE_KIND } from '../warehouses/warehouseKind.js';

const unremoved = table => tables => tables.from(table).selectAll().where('removed', '=', 0);

const namedSource = (kind, roles) => ({
  type: kind.type,
  roles,
  key: ['id'],
  rows: unremoved(tableOf(kind.type)),
  toRecord: (row, { actor }) => kind.toRecord(row, actor),
});

/**
 * What a phone keeps a copy of, in the order of a first load. `rows(tables, context)` is a query for
 * those that exist, `key` the columns of their ids, and `atFirstLoad` narrows them for a new phone.
 * `mostInPage` is for records that can be very large.
 */
const SOURCES = [
  {
    type: 'company',
    roles: EVERYONE,
    key: ['id'],
    rows: tables => tables.from('companies').selectAll(),
    toRecord: toCompany,
  },
  namedSource(EMPLOYEE_KIND, EVERYONE),
  namedSource(WAREHOUSE_KIND, EVERYONE),
  namedSource(ACCOUNT_KIND, MONEY_TAKERS),
  {
    type: 'day',
    roles: EVERYONE,
    key: ['period'],
    rows: (tables, { actor }) =>
      dayTotalRows(tables).$call(whereGiven({ warehouseId: boundWarehouseId(actor) ?? undefined })),
    atFirstLoad: (rows, { today }) => rows.where('period', '>=', shiftDay(today, -1)),
    toRecord: ({ period, total, count, returned }) => ({
      id: period,
      total,
      count,
      ...(returned > 0 && { returned }),
    }),
  },
  namedSource(PRODUCT_KIND, GOODS_HANDLERS),
  {
    type: 'stock',
    roles: GOODS_HANDLERS,
    key: ['productId', 'warehouseId'],
    rows: tables => tables.from('stock').select(['productId', 'warehouseId', 'qty', 'countedAt']),
    atFirstLoad: rows =>
      rows.where(eb => eb.or([eb('qty', '>', 0), eb('countedAt', 'is not', null)])),
    toRecord: toStock,
  },
  {
    type: 'serial',
    roles: GOODS_HANDLERS,
    key: ['id'],
    rows: unremoved('serials'),
    toRecord: (row, { now }) => toSerial(row, now),
  },
  namedSource(CUSTOMER_KIND, SELLERS),
  {
    type: 'contract',
    roles: EVERYONE,
    key: ['contracts.id'],
    rows: contractRows,
    atFirstLoad: rows => rows.where('nextDueDate', 'is not', null),
    // A storekeeper gets just enough to count the overdue ones.
    toRecord: (row, { actor, today }) =>
      MONEY_TAKERS.includes(actor.role)
        ? toContract(row, today)
        : { id: row.id, nextDueDate: row.nextDueDate },
  },
  namedSource(SUPPLIER_KIND, STOCK_KEEPERS),
  {
    type: 'review',
    roles: OWNER,
    key: ['reviews.id'],
    rows: openReviewRows,
    mostInPage: 20,
    toRecord: toReview,
  },
  {
    type: 'paymentInReview',
    roles: MONEY_TAKERS,
    key: ['reviews.id'],
    rows: tables => openReviewRows(tables).where('reviews.kind', '=', 'payment'),
    toRecord: toPaymentInReview,
  },
  {
    type: 'notice',
    roles: EVERYONE,
    key: ['notices.id'],
    rows: noticeRows,
    // People of one role and warehouse share a phone's copy, so it holds the notices of them all.
    atFirstLoad: (rows, { actor: { role, warehouseId } }) =>
      rows.where(eb => eb.and({ role, warehouseId })),
    toRecord: (row, { actor }) =>
      row.role === actor.role && row.warehouseId === actor.warehouseId ? toNotice(row) : null,
  },
  {
    type: 'approval',
    roles: SELLERS,
    key: ['id'],
    rows: listedApprovalRows,
    mostInPage: 20,
    toRecord: toListedApproval,
  },
];

export const sourcesFor = role => SOURCES.filter(source => source.roles.includes(role));

/** The values of a row's key. Joined by colons, they are its id in the feed. */
export const keyOf = (source, row) => source.key.map(column => row[fieldOf(column)]);
