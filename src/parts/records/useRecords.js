import { useShop } from '../../hooks/useShop.js';

/** The warehouses, accounts, employees or suppliers that are not archived, by name. */
export const useActiveRecords = type =>
  useShop(
    shop =>
      shop
        .all(type)
        .filter(record => record.active)
        .sort((one, other) => one.name.localeCompare(other.name)),
    [type]
  );

const activeFirstByName = (one, other) =>
  other.active - one.active || one.name.localeCompare(other.name);

/** The warehouses, accounts, employees or suppliers by name, with the archived ones last. */
export const useAllRecords = type =>
  useShop(shop => [...shop.all(type)].sort(activeFirstByName), [type]);
