import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { SearchField } from '../../widgets/SearchField.js';
import { useFormat } from '../wording/useFormat.js';
import { CustomerForm } from './CustomerForm.js';
import { useCustomerStanding } from './useCustomerStanding.js';

const MOST_SHOWN = 30;

const firstCustomers = shop => {
  const shown = [];
  for (const customer of shop.all('customer')) {
    if (!customer.deleted) shown.push(customer);
    if (shown.length === MOST_SHOWN) break;
  }
  return shown.sort((one, other) => one.name.localeCompare(other.name));
};

/**
 * Picks a customer by name or phone, showing what each owes. With `canCreate`, a new one can be made
 * here. `clearLabel` adds a button that picks nobody. `children` stand above the list.
 */
export const CustomerSheet = ({
  onPick,
  onClose,
  canCreate,
  needsContacts,
  clearLabel,
  children,
}) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const standingOf = useCustomerStanding();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  const customers = useShop(
    shop =>
      (query.trim() ? shop.searchCustomers(query, MOST_SHOWN) : firstCustomers(shop)).map(
        customer => ({
          ...customer,
          ...standingOf(shop, customer),
        })
      ),
    [query, standingOf]
  );

  const columns = useMemo(
    () => [
      {
        key: 'customer',
        text: customer => customer.name,
        subtext: ({ phone, owesText }) =>
          [format.phone(phone), owesText].filter(Boolean).join('\n'),
        tag: ({ overdueText }) =>
          overdueText && { label: overdueText, tone: 'bad', icon: 'alert-circle-outline' },
      },
    ],
    [format]
  );

  if (isCreating) {
    const typedField = /^[\d\s()+-]+$/.test(query) ? 'phone' : 'name';
    return (
      <FullSheet title={t('customer.new')} onClose={() => setIsCreating(false)}>
        <CustomerForm
          initialValues={{ [typedField]: query.trim() }}
          needsContacts={needsContacts}
          onDone={onPick}
        />
      </FullSheet>
    );
  }

  const footer = (canCreate || clearLabel) && (
    <ButtonRow>
      {clearLabel ? (
        <ActionButton variant="outlined" label={clearLabel} onPress={() => onPick(null)} />
      ) : null}
      {canCreate && <ActionButton label={t('customer.new')} onPress={() => setIsCreating(true)} />}
    </ButtonRow>
  );

  return (
    <FullSheet
      title={t('common:customer')}
      onClose={onClose}
      header={<SearchField label={t('customer.search')} value={query} onChange={setQuery} />}
      footer={footer}
    >
      {children}
      <RecordList
        items={customers}
        columns={columns}
        onPressItem={onPick}
        empty={{
          icon: 'account-search-outline',
          text: query ? t('common:nothingFound') : t('customer.none'),
        }}
      />
    </FullSheet>
  );
};
