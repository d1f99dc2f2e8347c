import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { OpenerField } from '../../widgets/fields/OpenerField.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

/** The sale's customer, with their standing: what they already owe. */
export const CustomerField = ({ customer, required, onPress }) => {
  const { t } = useTranslation('common');
  const format = useFormat();
  const { owesText, overdueText } = customer ?? {};

  return (
    <>
      <OpenerField
        label={t('customer')}
        icon="account-search-outline"
        text={customer?.name}
        hint={[format.phone(customer?.phone), customer?.address].filter(Boolean).join(' · ')}
        required={required}
        onPress={onPress}
      />
      {owesText ? (
        <NoticeBanner
          tone={overdueText ? 'bad' : 'accent'}
          text={[owesText, overdueText].filter(Boolean).join(' · ')}
        />
      ) : null}
    </>
  );
};
