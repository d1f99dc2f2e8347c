const USD = String.raw`(?:us ?)?\$|usd|dollars?|долл(?:ар)?\.?|у\.?е\.?`;
const UZS = String.raw`uzs|s[ou]['’‘ʻʼ\x60]?m|с[уў]м\.?`;
const MARK = new RegExp(String.raw`(?<!\p{L})(?:(${USD})|${UZS})(?!\p{L})|(\$)`, 'iu');

/** Takes the currency out of "$12.50", "100 000 сум" or "Price USD": `{ rest, currency? }`. */
export const splitCurrency = text => {
  const mark = MARK.exec(text);
  if (!mark) return { rest: text.trim() };
  return { rest: text.replace(MARK, '').trim(), currency: mark[1] || mark[2] ? 'USD' : 'UZS' };
};
