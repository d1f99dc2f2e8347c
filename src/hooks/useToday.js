import { businessDay } from '../../domain/businessDay.js';
import { useServices } from './useServices.js';
import { useShop } from './useShop.js';

/** The shop's date. The copy announces a new day, so a page left open overnight moves on. */
export const useToday = () => {
  const { clock } = useServices();
  return useShop(() => businessDay(clock.now()), [clock]);
};
