const GTIN = /^(?:\d{8}|\d{12,14})$/;
const UPC_E = /^[01]\d{7}$/;

/** Appends the GS1 check digit. */
export const withCheckDigit = digits => {
  let sum = 0;
  for (let at = digits.length - 1, weight = 3; at >= 0; at -= 1, weight = 4 - weight) {
    sum += Number(digits[at]) * weight;
  }
  return digits + ((10 - (sum % 10)) % 10);
};

/** Whether the text is 8, 12, 13 or 14 digits that end in their check digit. */
export const isGtin = text => GTIN.test(text) && withCheckDigit(text.slice(0, -1)) === text;

/** The 14-digit form, in which all lengths of one GTIN are equal. */
export const toGtin14 = gtin => gtin.padStart(14, '0');

/** A UPC-E's last data digit says where its zeros were left out. */
const restoreZeros = data => {
  const mode = data[5];
  if (mode <= '2') return `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  if (mode === '3') return `${data.slice(0, 3)}00000${data.slice(3, 5)}`;
  if (mode === '4') return `${data.slice(0, 4)}00000${data[4]}`;
  return `${data.slice(0, 5)}0000${mode}`;
};

/** The 14-digit form of an 8-digit UPC-E, or null if the text is not one. */
export const expandUpcE = text => {
  if (!UPC_E.test(text)) return null;
  const upcA = text[0] + restoreZeros(text.slice(1, 7)) + text[7];
  return isGtin(upcA) ? toGtin14(upcA) : null;
};
