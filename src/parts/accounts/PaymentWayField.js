import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { kindOf } from '../../../domain/accounts.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { useAccounts } from './useAccounts.js';
import { useDrawers } from './useDrawers.js';
import { useWayWords } from './useWayWords.js';

/**
 * The accounts that a payment may go through, this phone's drawers first. Staff are offered another
 * drawer only while it could be theirs, or is not yet sorted and so may be the card terminal.
 */
const useWays = () => {
  const isOwner = useSelector(selectIsOwner);
  const { usable } = useAccounts();
  const { accounts, drawers } = useDrawers();
  const own = Object.values(drawers).flatMap(({ drawer }) => drawer ?? []);
  const isOffered = account => {
    const { drawer, choices } = drawers[account.currency];
    return (
      kindOf(account) !== 'drawer' || !account.sorted || (!drawer && choices.includes(account))
    );
  };
  const others = (isOwner ? usable : accounts.filter(isOffered)).filter(
    ({ id }) => !own.some(drawer => drawer.id === id)
  );
  return [...own, ...others].map(account => ({
    account,
    currency: account.currency,
    kind: kindOf(account),
    isOwnDrawer: own.includes(account),
  }));
};

/** Picks an account's id by how the money is paid, in the till's words: cash, dollars, a card. */
export const PaymentWayField = ({ value, onChange, ...frameProps }) => {
  const { t } = useTranslation('money');
  const wordsOf = useWayWords();
  const ways = useWays();
  const chosen = ways.find(way => way.account.id === value);
  const options = ways.map(way => {
    const { name, icon } = wordsOf(way);
    return { value: way.account.id, label: name, icon };
  });
  const drawerNote = chosen?.isOwnDrawer && t('payment.drawer', { name: chosen.account.name });

  return (
    <FieldFrame {...frameProps} hint={ways.length === 0 ? t('common:noAccounts') : drawerNote}>
      <ChoiceChips label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
};
