import { RuleError } from '../../domain/errors.js';
import { ROLES, boundWarehouseId } from '../../domain/roles.js';

export const EVERYONE = ROLES;
export const OWNER = ['owner'];
export const SELLERS = ['owner', 'cashier'];
export const STOCK_KEEPERS = ['owner', 'storekeeper'];
export const GOODS_HANDLERS = ['owner', 'cashier', 'storekeeper'];
export const MONEY_TAKERS = ['owner', 'cashier', 'collector'];

export const forbidden = (message, details) => new RuleError('forbidden', message, details);

export const requireRole = (employee, roles) => {
  if (!roles.includes(employee.role)) throw forbidden(`A ${employee.role} may not do this`);
};

/** Throws when an employee who is kept to one warehouse acts in another. */
export const requireWarehouse = (employee, warehouseId) => {
  if ((boundWarehouseId(employee) ?? warehouseId) !== warehouseId) {
    throw forbidden('You may work only in your own warehouse', { warehouseId });
  }
};

export const requireOverridesAllowed = (employee, { allowBelowMin, allowOverdraft }) => {
  if ((allowBelowMin || allowOverdraft) && employee.role !== 'owner') {
    throw forbidden('Only the owner can allow this');
  }
};
