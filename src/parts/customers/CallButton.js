import { useTranslation } from 'react-i18next';

import { callNumber } from '../../device/dialer.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useFormat } from '../wording/useFormat.js';

/** Opens the dialer on a person's number. Where there is none it copies the number, and says so. */
export const CallButton = ({ name, phone }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const toast = useToast();

  const call = async () => {
    const outcome = await callNumber(phone);
    if (outcome === 'copied') toast(t('numberCopied', { phone: format.phone(phone) }));
  };

  return <GlyphButton icon="phone" outlined label={t('call', { name })} onPress={call} />;
};
