import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { chooseServer } from '../../actions/session.js';
import { selectServerUrl } from '../../selectors/session.js';
import { EntryCard } from './EntryCard.js';
import { EntryForm } from './EntryForm.js';

const ERROR_FIELDS = { bad_address: 'address', not_our_server: 'address', offline: 'address' };

/** First use: which server the shop is on. */
export const ServerAddressPage = () => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const address = {
    name: 'address',
    type: 'code',
    label: t('serverAddress'),
    placeholder: 'shop.example.uz',
    inputMode: 'url',
    required: true,
  };

  return (
    <EntryCard title={t('welcome')} text={t('serverIntro')}>
      <EntryForm
        fields={[address]}
        initialValues={{ address: serverUrl }}
        errorFields={ERROR_FIELDS}
        submitLabel={t('connect')}
        onSubmit={values => dispatch(chooseServer(values.address))}
      />
    </EntryCard>
  );
};
