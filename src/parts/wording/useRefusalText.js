import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { useErrorText } from './useErrorText.js';

/** Like `useErrorText`, but it names the code that is taken, and the product of a refused line. */
export const useRefusalText = () => {
  const { t } = useTranslation('stock');
  const errorText = useErrorText();
  const nameOf = useShop(shop => productId => shop.get('product', productId)?.name, []);

  const causeOf = error => {
    const { code } = error.details ?? {};
    if (error.code === 'duplicate' && code) return t('serials.known', { code });
    return errorText(error);
  };

  return error => {
    const { line, productId } = error.details ?? {};
    const name = line !== undefined && productId && nameOf(productId);
    return name ? `${name}: ${causeOf(error)}` : causeOf(error);
  };
};

/** A refusal for a form with `lines`, under the name of its line, whose product may not exist yet. */
export const useLineRefusalText = () => {
  const refusalText = useRefusalText();

  return ({ code, message, details }, { lines }) => {
    const { line, ...others } = details ?? {};
    const cause = refusalText({ code, message, details: others });
    return lines[line] ? `${lines[line].name}: ${cause}` : cause;
  };
};
