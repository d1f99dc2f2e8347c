const CYRILLIC = 'авекмнорстух';
const LATIN = 'abekmhopctyx';

const redrawing = (from, to, alphabet) => {
  const fits = new RegExp(`^[${from}${alphabet}]+$`);
  const letters = new RegExp(`[${from}]`, 'g');
  return word => {
    const twin = fits.test(word) ? word.replace(letters, letter => to[from.indexOf(letter)]) : word;
    return twin === word ? '' : twin;
  };
};

/** The Latin word whose capitals look like those of a word with Cyrillic letters, or '': нр is hp. */
export const latinTwin = redrawing(CYRILLIC, LATIN, 'a-z');

/** The reverse, for a name whose model code was saved in Cyrillic letters. */
export const cyrillicTwin = redrawing(LATIN, CYRILLIC, 'а-я');
