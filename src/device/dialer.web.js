import { copyText } from './clipboard.js';

/** A browser never tells whether it can dial, so only a touch screen is taken to have a dialer. */
export const callNumber = async phone => {
  if (window.matchMedia('(pointer: coarse)').matches) {
    window.location.assign(`tel:${phone}`);
    return 'dialed';
  }
  copyText(phone);
  return 'copied';
};
