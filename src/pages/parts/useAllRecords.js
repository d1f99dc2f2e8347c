import { useShop } from '../../hooks/useShop.js';

const activeFirstByName = (one, other) =>
  other.active - one.active || one.name.localeCompare(other.name);

/** The warehouses, accounts, employees or suppliers by name, with the archived ones last. */
export const useAllRecords = type =>
  useShop(shop => [...shop.all(type)].sort(activeFirstByName), [type]);
