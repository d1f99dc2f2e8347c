const REFERENCE_LENGTH = 7;

// No 0, 1, I, L, O or U, which are misread from a receipt or over the phone.
const REFERENCE_LETTERS = 'ABCDEFGHJKMNPQRSTVWXYZ';
const REFERENCE_SIGNS = `23456789${REFERENCE_LETTERS}`;

/** A sale's short reference. It starts with a letter, so it is never taken for a sale's number. */
export const referenceOf = saleId => {
  let rest = parseInt(saleId.slice(-12), 16);
  return Array.from({ length: REFERENCE_LENGTH }, (_, position) => {
    const signs = position === 0 ? REFERENCE_LETTERS : REFERENCE_SIGNS;
    const sign = signs[rest % signs.length];
    rest = Math.floor(rest / signs.length);
    return sign;
  }).join('');
};
