import russianLayout from 'convert-layout/ru.js';

const CYRILLIC = /[\u0400-\u04ff]/;

export const hasCyrillic = text => CYRILLIC.test(text);

/** What the same keys type with the other of the Russian and English layouts on. */
export const inOtherLayout = text =>
  hasCyrillic(text) ? russianLayout.toEn(text) : russianLayout.fromEn(text);
