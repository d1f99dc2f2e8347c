import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { PendingTag } from '../../widgets/PendingTag.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { CustomerContacts } from '../parts/CustomerContacts.js';
import { CustomerForm } from '../parts/CustomerForm.js';
import { DeleteButton } from '../parts/DeleteButton.js';
import { RestoreButton } from '../parts/RestoreButton.js';
import { useFormat } from '../parts/useFormat.js';

/** A customer and their debt, with editing and, for the owner, deleting or restoring. */
export const DebtorCard = ({ customer, onDeleted }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const isOwner = useSelector(selectIsOwner);
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = () => setIsEditing(false);
  const { id, name } = customer;
  const path = `/customers/${id}`;

  const debtWarning =
    customer.creditBalance > 0 &&
    t('debts.stillOwes', { debt: format.money(customer.creditBalance) });

  return (
    <DetailSection title={name} aside={customer.pending && <PendingTag />}>
      <CustomerContacts customer={customer} />
      {customer.passport ? (
        <DetailLine label={t('debts.passport')} value={customer.passport} />
      ) : null}
      <DetailLine label={t('debts.debt')} value={format.money(customer.creditBalance)} strong />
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
          <CustomerForm customer={customer} onDone={stopEditing} />
        </FullSheet>
      )}
    </DetailSection>
  );
};
