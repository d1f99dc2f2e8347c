import { useTranslation } from 'react-i18next';

import { ShopForm } from '../../parts/forms/ShopForm.js';

/** Closes the review of work that stands whatever the owner says. */
export const SeenForm = ({ review, onResolve, ...formProps }) => {
  const { t } = useTranslation('common');
  return (
    <ShopForm
      fields={[{ name: 'note', label: t('note') }]}
      submitLabel={t('confirm')}
      onSubmit={({ note }) => onResolve({ action: 'confirm', note })}
      {...formProps}
    />
  );
};
