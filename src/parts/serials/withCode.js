import { readScan, serialKey } from '../../../domain/codes.js';

/** The unit that has this whole code, or else those that have it as a part of one. */
export const withCode = (serials, text) => {
  const { serialKeys } = readScan(text);
  if (serialKeys.length === 0) return serials;
  const having = isMatch => serials.filter(({ codes }) => codes.map(serialKey).some(isMatch));
  const whole = having(key => serialKeys.includes(key));
  const parts = serialKeys.flatMap(key => [key, key.replaceAll(' ', '')]);
  return whole.length > 0 ? whole : having(key => parts.some(part => key.includes(part)));
};
