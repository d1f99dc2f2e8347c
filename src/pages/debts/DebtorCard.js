import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { sendWrite } from '../../actions/commands.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { CustomerContacts } from '../parts/CustomerContacts.js';
import { CustomerForm } from '../parts/CustomerForm.js';
import { useErrorText } from '../parts/useErrorText.js';
import { useFormat } from '../parts/useFormat.js';

/** A customer and their debt, with editing and deleting. One with history is archived instead. */
export const DebtorCard = ({ customer, onDeleted }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const errorText = useErrorText();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = () => setIsEditing(false);
  const { id, name } = customer;

  const remove = async () => {
    const isSure = await confirm({
      title: t('debts.deleteQuestion', { name }),
      text: t('debts.deleteRule'),
      confirmLabel: t('common:delete'),
    });
    if (!isSure) return;
    try {
      const { removed } = await dispatch(sendWrite('DELETE', `/customers/${id}`));
      onDeleted();
      toast(removed ? t('debts.deleted', { name }) : t('debts.archived', { name }));
    } catch (error) {
      const text = error.code === 'in_use' ? t('debts.stillOwes') : errorText(error);
      toast(text, { tone: 'bad' });
    }
  };

  const pendingTag = <StatusTag label={t('common:pending')} tone="accent" icon="clock-outline" />;

  return (
    <DetailSection title={name} aside={customer.pending && pendingTag}>
      <CustomerContacts customer={customer} />
      {customer.passport ? (
        <DetailLine label={t('debts.passport')} value={customer.passport} />
      ) : null}
      <DetailLine label={t('debts.debt')} value={format.money(customer.creditBalance)} strong />
      {!customer.deleted && (
        <ButtonRow>
          <ActionButton
            variant="outlined"
            label={t('debts.edit')}
            onPress={() => setIsEditing(true)}
          />
          <ActionButton variant="danger" label={t('common:delete')} onPress={remove} />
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
