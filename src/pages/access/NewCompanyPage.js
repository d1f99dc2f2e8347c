import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MIN_PASSWORD_LENGTH, newCompanySchema } from '../../../domain/schemas/access.js';
import { createCompany } from '../../actions/session.js';
import { EntryCard } from './EntryCard.js';
import { EntryForm } from './EntryForm.js';
import { ServerLink } from './ServerLink.js';

const fieldsOf = t =>
  [
    { name: 'code', type: 'code', label: t('oneTimeCode'), hint: t('oneTimeCodeHint') },
    { name: 'name', label: t('shopName') },
    { name: 'ownerName', label: t('yourName'), autoCapitalize: 'words' },
    { name: 'login', type: 'code', label: t('login'), autoComplete: 'username' },
    {
      name: 'password',
      type: 'password',
      label: t('password'),
      hint: t('common:problem.tooShort', { minimum: MIN_PASSWORD_LENGTH }),
      autoComplete: 'new-password',
    },
  ].map(field => ({ ...field, required: true }));

/** First use of an empty server: creates the company and its owner. */
export const NewCompanyPage = () => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();

  return (
    <EntryCard title={t('newShop')} below={<ServerLink />}>
      <EntryForm
        fields={fieldsOf(t)}
        schema={newCompanySchema}
        submitLabel={t('createShop')}
        onSubmit={body => dispatch(createCompany(body))}
      />
    </EntryCard>
  );
};
