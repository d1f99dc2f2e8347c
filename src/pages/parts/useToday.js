import { useSelector } from 'react-redux';

import { businessDay } from '../../../domain/businessDay.js';
import { useServices } from '../../hooks/useServices.js';

/** The shop's date. Every sync attempt stirs the store, so a page left open overnight moves on. */
export const useToday = () => {
  const { clock } = useServices();
  return useSelector(() => businessDay(clock.now()));
};
