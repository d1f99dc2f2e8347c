/** The sale's or contract's number that a search names, as `12`, `#12` or `№ 12`, or null. */
export const numberIn = text => {
  const digits = /^[#№]?\s*(\d{1,15})$/.exec(text)?.[1];
  return digits ? Number(digits) : null;
};
