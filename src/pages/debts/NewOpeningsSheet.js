import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { CustomerSheet } from '../../parts/customers/CustomerSheet.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { OpeningForm } from './OpeningForm.js';

/** Copies an old debt book in. After each entry it asks whose is next, until it is closed. */
export const NewOpeningsSheet = ({ firstCustomerId, onClose }) => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const [customerId, setCustomerId] = useState(firstCustomerId);
  const [last, setLast] = useState(null);
  const customer = useShop(shop => customerId && shop.get('customer', customerId), [customerId]);

  if (!customer) {
    return (
      <CustomerSheet canCreate onPick={({ id }) => setCustomerId(id)} onClose={onClose}>
        {last ? (
          <NoticeBanner
            tone="good"
            text={t('old.saved', { name: last.name, amount: format.money(last.amount) })}
            action={{ label: t('old.sameCustomer'), onPress: () => setCustomerId(last.customerId) }}
          />
        ) : (
          <NoticeBanner text={t('old.whose')} />
        )}
      </CustomerSheet>
    );
  }

  const askForNext = saved => {
    setLast({ ...saved, customerId, name: customer.name });
    setCustomerId(null);
  };

  return (
    <FullSheet title={customer.name} onClose={onClose}>
      <OpeningForm customer={customer} firstKind={last?.kind} onSaved={askForNext} />
    </FullSheet>
  );
};
