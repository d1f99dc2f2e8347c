const IMEI = /^\d{15}$/;
// A digit or two off, or any length after a start that most phones' IMEIs have.
const MEANT_AS_IMEI = /^(?:\d{13,17}|(?:35|86)\d{6,})$/;

const passesLuhn = digits => {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const weighted = Number(digit) * (place % 2 === 0 ? 1 : 2);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return sum % 10 === 0;
};

/** Whether a code is 15 digits, as an IMEI is. */
export const hasImeiForm = code => IMEI.test(code);

/**
 * Why a code that looks meant as an IMEI is not one: 'length' or 'checkDigit', else null. It is a
 * reason to ask and never to refuse, since a serial need not be an IMEI.
 */
export const imeiDoubt = code => {
  if (hasImeiForm(code)) return passesLuhn(code) ? null : 'checkDigit';
  return MEANT_AS_IMEI.test(code) ? 'length' : null;
};
