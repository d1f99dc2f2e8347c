const ONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

// `1,200.5` and `1,250,000` can only be grouped; `0,750` and `1 200,500` can only have decimals.
const GROUPS = /\d([.,])\d{3}[.,]\d/;
const STARTS_THREE_DECIMALS = /(?:(?<!\d)0|\d{4}|\d\s\d{3})([.,])\d{3}(?![\d.,])/;

const OTHER_MARK = { ',': '.', '.': ',' };

/**
 * What a column's other numbers prove of a mark before three digits: `{ ',': decimalMark }` for
 * each mark that they use in one way only.
 */
export const provenMarks = texts => {
  const marksBy = pattern => new Set(texts.map(text => pattern.exec(text)?.[1]));
  const [grouping, decimal] = [marksBy(GROUPS), marksBy(STARTS_THREE_DECIMALS)];
  return Object.fromEntries(
    Object.keys(OTHER_MARK)
      .filter(mark => grouping.has(mark) !== decimal.has(mark))
      .map(mark => [mark, decimal.has(mark) ? mark : OTHER_MARK[mark]])
  );
};

/** `1,250` rewritten to read one way, by the mark that was given or else that its column proves. */
export const settleMark = (text, given, proven) => {
  const decimalMark = given ?? proven[ONE_MARK.exec(text)?.[1]];
  if (!decimalMark) return text;
  return text.includes(decimalMark) ? `${text}0` : text.replace(/[.,]/, '');
};
