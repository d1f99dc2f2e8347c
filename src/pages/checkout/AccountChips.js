import { ChoiceChips } from '../../widgets/ChoiceChips.js';

/** The accounts as one-tap choices. `onChange` gets the account. */
export const AccountChips = ({ label, accounts, account, onChange }) => (
  <ChoiceChips
    label={label}
    options={accounts.map(({ id, name, currency }) => ({
      value: id,
      label: name,
      icon: currency === 'USD' ? 'currency-usd' : undefined,
    }))}
    value={account.id}
    onChange={id => onChange(accounts.find(each => each.id === id))}
  />
);
