import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat.js';

/** For each code whose message carries figures: those figures, if the refusal has them. */
const FIGURES = {
  insufficient_stock: ({ left }, format) => left !== undefined && { left: format.qty(left) },
  below_min_price: ({ minPrice, currency }, format) =>
    minPrice !== undefined && { minimum: format.money(minPrice, currency) },
  rate_changed: ({ rate }, format) => rate && { rate: format.rate(rate) },
  overpayment: ({ owed }, format) => owed !== undefined && { owed: format.money(owed) },
  insufficient_balance: ({ balance, currency }, format) =>
    balance !== undefined && { balance: format.money(balance, currency) },
  change_shortfall: ({ shortfall, currency, accountName }, format) =>
    shortfall && { shortfall: format.money(shortfall, currency), name: accountName },
};

// These cover many causes, which the server's own (English) message tells apart.
const BROAD_CODES = ['invalid', 'duplicate', 'in_use', 'already_done', 'forbidden'];

const describe = ({ code, message, details }, { t, format, i18n }) => {
  const known = details ?? {};
  const fallback = { defaultValue: message || t('unexpected') };
  if (known.obstacle) return t(`sync:obstacles.${known.obstacle}`);
  if (code === 'serial_unavailable' && known.status) {
    const context = known.warehouseName ? 'named' : undefined;
    return t(`serial.${known.status}`, { ...known, context, ...fallback });
  }
  if (known.reason && i18n.exists(`errors:reasons.${known.reason}`))
    return t(`reasons.${known.reason}`, { names: known.names?.join(', ') });
  if (code === 'duplicate' && known.field === 'login') return t('loginTaken');
  if (code === 'duplicate' && known.name) return t('stock:barcodeTaken', known);
  const figures = FIGURES[code]?.(known, format);
  if (figures) return t(`withFigures.${code}`, figures);
  if (i18n.language === 'en' && message && BROAD_CODES.includes(code)) return message;
  return t(`codes.${known.trouble ?? code}`, fallback);
};

/** `errorText(error)` puts a refusal `{ code, message, details }` into the app's language. */
export const useErrorText = () => {
  const { t, i18n } = useTranslation('errors');
  const format = useFormat();
  return useCallback(error => describe(error, { t, format, i18n }), [t, format, i18n]);
};
