import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useTillErrorText } from './useTillErrorText.js';

/** Says why the last scan added nothing, with the next step where there is one. */
export const MissNotice = ({ scanning: { miss, askSerial, dismissMiss }, style }) => {
  const { t } = useTranslation('sale');
  const errorText = useTillErrorText();
  const { canOpen, openScreen } = useScreens();

  const step = (label, act) => ({
    label,
    onPress: () => {
      dismissMiss();
      act?.();
    },
  });

  if (miss.code === 'serial_needed') {
    const { product } = miss.details;
    const action = step(t('common:choose'), () => askSerial(product));
    return (
      <NoticeBanner
        tone="accent"
        icon="barcode-scan"
        text={t('serial.scanIt', { name: product.name })}
        action={action}
        style={style}
      />
    );
  }

  const action =
    miss.code === 'unknown_code' && canOpen('ProductForm')
      ? step(t('search.addProduct'), () =>
          openScreen('ProductForm', { barcode: miss.details.code })
        )
      : step(t('common:close'));
  return <NoticeBanner tone="bad" text={errorText(miss)} action={action} style={style} />;
};
