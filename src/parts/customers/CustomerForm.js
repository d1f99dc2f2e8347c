import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { toE164 } from '../../../domain/phone.js';
import { customerSchema } from '../../../domain/schemas/catalogue.js';
import { submitCommand } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ShopForm } from '../forms/ShopForm.js';
import { useWrite } from '../forms/useWrite.js';
import { useCustomerStanding } from './useCustomerStanding.js';

const KnownPhoneOffer = ({ typedPhone, onPick }) => {
  const { t } = useTranslation('sale');
  const phone = toE164(typedPhone ?? '');
  const known = useShop(shop => phone && shop.customerByPhone(phone), [phone]);
  if (!known) return null;
  return (
    <NoticeBanner
      tone="accent"
      text={t('customer.knownPhone', { name: known.name })}
      action={{ label: t('common:choose'), onPress: () => onPick(known) }}
    />
  );
};

/**
 * Edits a `customer`, or makes a new one from `initialValues`, which works offline. A phone that the
 * shop knows offers its customer instead. `needsContacts` requires the phone and the address,
 * and so does a debt, if the customer has given them.
 */
export const CustomerForm = ({ customer, initialValues, needsContacts, onDone }) => {
  const { t } = useTranslation('sale');
  const dispatch = useDispatch();
  const services = useServices();
  const [clientId] = useClientId();
  const [id] = useClientId();
  const write = useWrite();
  const standingOf = useCustomerStanding();
  const owes = useShop(
    shop => Boolean(customer) && standingOf(shop, customer).owed > 0,
    [customer, standingOf]
  );
  const contact = name => ({ name, required: needsContacts || (owes && Boolean(customer[name])) });

  // A passport that the server has not given is not offered, as a blank would seem to be none.
  const [asksPassport] = useState(!customer || customer.passport !== undefined);

  const fields = [
    { name: 'name', label: t('customer.name'), required: true, autoCapitalize: 'words' },
    { ...contact('phone'), label: t('common:phone'), type: 'phone' },
    { ...contact('address'), label: t('customer.address') },
    asksPassport && {
      name: 'passport',
      label: t('customer.passport'),
      type: 'code',
      autoCapitalize: 'characters',
    },
  ].filter(Boolean);
  const ownValues = source =>
    Object.fromEntries(fields.map(({ name }) => [name, source?.[name] ?? '']));

  const save = async values => {
    if (customer) {
      onDone(await write('PATCH', `/customers/${customer.id}`, values));
      return;
    }
    await dispatch(submitCommand({ kind: 'customer', body: { ...values, id, clientId } }));
    onDone(services.shop.get('customer', id));
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={ownValues(customer ?? initialValues)}
      isEdit={Boolean(customer)}
      schema={customerSchema}
      above={values => !customer && <KnownPhoneOffer typedPhone={values.phone} onPick={onDone} />}
      onSubmit={save}
    />
  );
};
