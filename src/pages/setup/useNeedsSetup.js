import { useShop } from '../../hooks/useShop.js';

const NEEDED_TO_SELL = ['warehouse', 'account'];

/** The first that the company still lacks of the `warehouse` and `account` that a sale needs. */
export const useNeedsSetup = () =>
  useShop(shop => NEEDED_TO_SELL.find(type => !shop.all(type).some(record => record.active)), []);
