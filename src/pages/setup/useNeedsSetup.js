import { useShop } from '../../hooks/useShop.js';

const NEEDED_TO_SELL = ['warehouse', 'account'];

/** Whether the company still lacks the warehouse or the account that a sale needs. */
export const useNeedsSetup = () =>
  useShop(shop => NEEDED_TO_SELL.some(type => !shop.all(type).some(record => record.active)), []);
