import { forbidden } from './errors.js';

const SECTIONS_BY_ROLE = {
  cashier: ['sale', 'salesHistory', 'debtBook', 'contracts', 'cash'],
  storekeeper: ['stock', 'goodsReceipt', 'transfers', 'movements', 'suppliers'],
  collector: ['collection'],
};

export const ROLES = ['owner', ...Object.keys(SECTIONS_BY_ROLE)];

const OWNER_SECTIONS = [...Object.values(SECTIONS_BY_ROLE).flat(), 'setup', 'reviews'];

/** The parts of the app that a role works in. */
export const sectionsOf = role => (role === 'owner' ? OWNER_SECTIONS : SECTIONS_BY_ROLE[role]);

/** The one warehouse that an employee is kept to, or null when they may work in any. */
export const boundWarehouseId = ({ role, warehouseId }) =>
  role === 'owner' ? null : (warehouseId ?? null);

export const EVERYONE = ROLES;
export const OWNER = ['owner'];
export const SELLERS = ['owner', 'cashier'];
export const STOCK_KEEPERS = ['owner', 'storekeeper'];
export const GOODS_HANDLERS = ['owner', 'cashier', 'storekeeper'];
export const MONEY_TAKERS = ['owner', 'cashier', 'collector'];

export const requireRole = (employee, roles) => {
  if (!roles.includes(employee.role)) throw forbidden(`A ${employee.role} may not do this`);
};

/** Throws when an employee who is kept to one warehouse acts in another. */
export const requireWarehouse = (employee, warehouseId) => {
  if ((boundWarehouseId(employee) ?? warehouseId) !== warehouseId) {
    throw forbidden('You may work only in your own warehouse', {
      reason: 'otherWarehouse',
      warehouseId,
    });
  }
};

export const requireOverridesAllowed = (employee, { allowBelowMin, allowOverdraft }) => {
  if ((allowBelowMin || allowOverdraft) && employee.role !== 'owner') {
    throw forbidden('Only the owner can allow this');
  }
};
