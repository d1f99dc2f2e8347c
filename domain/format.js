import { DECIMALS } from './money.js';

// A no-break space, so that an amount never wraps.
export const NO_BREAK_SPACE = '\u00a0';

export const groupDigits = digits => digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);

/** An amount with no currency sign, as an amount field shows it: `1 250 000` or `12.50`. */
export const formatAmount = (amount, currency) => {
  const decimals = DECIMALS[currency];
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const whole = groupDigits(digits.slice(0, digits.length - decimals));
  return `${amount < 0 ? '-' : ''}${whole}${decimals ? `.${digits.slice(-decimals)}` : ''}`;
};

/** An amount with its currency: `1 250 000 so'm` or `$12.50`. */
export const formatMoney = (amount, currency, somWord = "so'm") => {
  const sign = amount < 0 ? '-' : '';
  const size = formatAmount(Math.abs(amount), currency);
  return currency === 'USD' ? `${sign}$${size}` : `${sign}${size}${NO_BREAK_SPACE}${somWord}`;
};

/** A quantity, rate or percentage: `12 650.5`. */
export const formatDecimal = value => {
  const [whole, fraction] = String(value).split('.');
  return fraction ? `${groupDigits(whole)}.${fraction}` : groupDigits(whole);
};

/** A calendar date as it is written in Uzbekistan: `31.12.2027`. */
export const formatDay = date => date.split('-').reverse().join('.');
