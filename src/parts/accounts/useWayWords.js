import { useTranslation } from 'react-i18next';

const KIND_ICONS = { drawer: 'wallet-outline', cashless: 'credit-card-outline', safe: 'safe' };
const CASH_ICONS = { UZS: 'cash', USD: 'currency-usd' };

/** `wordsOf(way)`: the `name` and `icon` of a way to pay. This phone's drawers are cash and dollars. */
export const useWayWords = () => {
  const { t } = useTranslation('sale');
  return ({ isOwnDrawer, currency, kind, account }) =>
    isOwnDrawer
      ? { name: t(`way.${currency}`), icon: CASH_ICONS[currency] }
      : { name: account.name, icon: KIND_ICONS[kind] };
};
