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
