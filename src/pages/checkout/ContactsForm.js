import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { contactsSchema } from '../../../domain/schemas/catalogue.js';
import { submitCommand } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';

const FORM_SCHEMA = contactsSchema.pick({ phone: true, address: true });

/** Asks for the phone and address that an installment needs of a `customer`. It works offline. */
export const ContactsForm = ({ customer: { id: customerId, phone, address }, onDone }) => {
  const { t } = useTranslation('sale');
  const dispatch = useDispatch();
  const [clientId] = useClientId();

  const save = async values => {
    const body = { ...values, clientId, customerId, previous: { phone, address } };
    await dispatch(submitCommand({ kind: 'contacts', body }));
    onDone();
  };

  return (
    <ShopForm
      fields={[
        { name: 'phone', label: t('common:phone'), type: 'phone', required: true },
        { name: 'address', label: t('customer.address'), required: true },
      ]}
      initialValues={{ phone: phone ?? '', address: address ?? '' }}
      schema={FORM_SCHEMA}
      onSubmit={save}
    />
  );
};
