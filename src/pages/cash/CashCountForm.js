import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { kindOf, mayCountAccount } from '../../../domain/accounts.js';
import { cashCountSchema } from '../../../domain/schemas/cashCounts.js';
import { submitCommand } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';
import { AccountPicker } from '../../parts/accounts/AccountPicker.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { useDrawers } from '../../parts/accounts/useDrawers.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectEmployee } from '../../selectors/session.js';
import { BanknotesField, sumOfBanknotes } from './BanknotesField.js';
import { HandOverField } from './HandOverField.js';
import { differenceText } from './summaryRows.js';

const followChange = ({ banknotes }, changed) => {
  if (changed === 'banknotes') return { counted: sumOfBanknotes(banknotes) };
  return changed === 'accountId' ? { banknotes: null, handOver: null, safeId: null } : undefined;
};

/**
 * Counts an account, which is this phone's drawer unless `accountId` is given. It works offline.
 * `onDone` gets the count's `id`, and the record that the server `made`, if it has answered.
 */
export const CashCountForm = ({ accountId, onDone }) => {
  const { t } = useTranslation('drawer');
  const dispatch = useDispatch();
  const format = useFormat();
  const employee = useSelector(selectEmployee);
  const { active, accountOf } = useAccounts();
  const { drawers } = useDrawers();
  const [id] = useClientId();

  const safesFor = account =>
    account && kindOf(account) === 'drawer'
      ? active.filter(({ kind, currency }) => kind === 'safe' && currency === account.currency)
      : [];

  const fields = ({ accountId: chosenId, counted, handOver }) => {
    const account = accountOf(chosenId);
    const { currency, balance } = account ?? {};
    const safes = safesFor(account);
    const expected = account && `${t('expected')}: ${format.money(balance, currency)}`;
    return [
      {
        name: 'accountId',
        component: AccountPicker,
        required: true,
        filter: each => mayCountAccount(employee, each),
      },
      {
        name: 'counted',
        type: 'amount',
        label: t('counted'),
        currency,
        required: true,
        autoFocus: true,
        hint: counted === balance ? t('exact') : expected,
      },
      account &&
        kindOf(account) !== 'cashless' && {
          name: 'banknotes',
          component: BanknotesField,
          currency,
        },
      safes.length > 0 && {
        name: 'handOver',
        type: { Field: HandOverField, isTyped: true },
        account,
        counted,
        validate: amount => amount > counted && t('moreThanCounted'),
      },
      safes.length > 1 &&
        handOver > 0 && {
          name: 'safeId',
          component: AccountPicker,
          destination: true,
          label: t('money:kinds.safe'),
          required: true,
          filter: each => safes.includes(each),
        },
      { name: 'note', label: t('common:note') },
    ];
  };

  const mismatch = ({ accountId: chosenId, counted }) => {
    const { balance, currency } = accountOf(chosenId) ?? {};
    const difference = (counted ?? balance) - balance;
    return difference ? differenceText({ difference, currency }, { t, format }) : null;
  };

  const toBody = ({ handOver: amount, safeId, banknotes, ...values }) => {
    const toAccountId = safeId ?? safesFor(accountOf(values.accountId))[0]?.id;
    return { ...values, handOver: amount ? { toAccountId, amount } : null };
  };

  const save = async values => {
    const body = { ...values, id, clientId: id };
    const { record } = await dispatch(submitCommand({ kind: 'cashCount', body }));
    onDone({ id, made: record });
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={{ accountId: accountId ?? drawers.UZS.drawer?.id, counted: null }}
      derive={followChange}
      notice={mismatch}
      toBody={toBody}
      schema={cashCountSchema}
      onSubmit={save}
    />
  );
};
