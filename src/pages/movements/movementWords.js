const MOST_UNITS_SHOWN = 3;

/** The causes whose note is the server's own, in English. Any other note was typed by someone. */
const SERVER_NOTED = ['cover', 'cover_taken_back', 'opening_stock'];

// A page that an earlier release saved for offline use has no `cause`, `document` or serials.

/** What a movement was, and why. */
export const causeText = ({ type, cause, partyName, document, note }, t) => {
  const what = cause
    ? t(`shelves:causes.${cause}`, { name: partyName, number: document?.number })
    : t(`stock:movements.types.${type}`);
  return note && !SERVER_NOTED.includes(cause) ? `${what} — ${note}` : what;
};

/** The codes of its units, one to a line. A long list is left to its document, if it has one. */
export const serialsText = ({ serialsIn = [], serialsOut = [], document }, t) => {
  const isExchange = serialsIn.length > 0 && serialsOut.length > 0;
  const linesOf = (units, sign) => units.map(codes => (isExchange ? sign : '') + codes.join(' / '));
  const lines = [...linesOf(serialsOut, '−\u00a0'), ...linesOf(serialsIn, '+\u00a0')];
  if (!document || lines.length <= MOST_UNITS_SHOWN) return lines.join('\n');
  const first = lines.slice(0, MOST_UNITS_SHOWN).join('\n');
  return t('common:andMore', { first, more: lines.length - MOST_UNITS_SHOWN });
};

/** When, where and by whom. */
export const detailsText = ({ at, warehouseName, byName }, format) =>
  [format.time(at), warehouseName, byName].join(' · ');
