import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useQuery } from '../../hooks/useQuery.js';
import { CustomerContacts } from '../../parts/customers/CustomerContacts.js';
import { CustomerForm } from '../../parts/customers/CustomerForm.js';
import { DeleteButton } from '../../parts/records/DeleteButton.js';
import { RestoreButton } from '../../parts/records/RestoreButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { PendingTag } from '../../widgets/PendingTag.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { DebtLines } from './DebtLines.js';
import { useDebtRows } from './useDebtRows.js';

/** A customer and their debt, with editing and, for the owner, deleting or restoring. */
export const DebtorCard = ({ customer, onDeleted, children }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const isOwner = useSelector(selectIsOwner);
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = () => setIsEditing(false);
  const { id, name } = customer;
  const path = `/customers/${id}`;
  // The copy has no passports, but for that of a customer who was made here and still waits.
  const { passport } = useQuery(path).data ?? customer;

  const debt = useDebtRows(customer);
  const { owed } = debt;
  const debtWarning = owed > 0 && t('debts.stillOwes', { debt: format.money(owed) });

  return (
    <DetailSection title={name} aside={customer.pending && <PendingTag />}>
      <CustomerContacts customer={customer} />
      {passport ? <DetailLine label={t('debts.passport')} value={passport} /> : null}
      <DebtLines {...debt} />
      {children}
      {customer.deleted ? (
        <>
          <StatusTag label={t('common:archived')} icon="archive-outline" />
          {isOwner && <RestoreButton path={path} record={customer} />}
        </>
      ) : (
        <ButtonRow>
          <ActionButton
            variant="outlined"
            label={t('debts.edit')}
            onPress={() => setIsEditing(true)}
          />
          {isOwner && (
            <DeleteButton path={path} name={name} warning={debtWarning} onDeleted={onDeleted} />
          )}
        </ButtonRow>
      )}
      {isEditing && (
        <FullSheet title={t('common:customer')} onClose={stopEditing}>
          <CustomerForm customer={{ ...customer, passport }} onDone={stopEditing} />
        </FullSheet>
      )}
    </DetailSection>
  );
};
