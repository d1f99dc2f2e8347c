import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../../domain/money.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { useActiveRecords } from '../../parts/records/useRecords.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useToast } from '../../widgets/overlay/useToast.js';

const PocketOffer = ({ collector, currencies }) => {
  const { t } = useTranslation('setup');
  const write = useWrite();
  const toast = useToast();
  const errorText = useErrorText();

  const add = async () => {
    try {
      for (const currency of currencies) {
        const name = currency === 'UZS' ? collector.name : `${collector.name}, ${currency}`;
        await write('POST', '/accounts', {
          name,
          currency,
          kind: 'drawer',
          holderId: collector.id,
        });
      }
      toast(t('pocket.added'));
    } catch (error) {
      toast(errorText(error), { tone: 'bad' });
    }
  };

  return (
    <>
      <NoticeBanner text={t('pocket.offer', { name: collector.name })} />
      <ActionButton
        variant="outlined"
        icon="plus"
        label={t('pocket.add', { name: collector.name })}
        onPress={add}
      />
    </>
  );
};

/** Offers each collector who has none a drawer of their own, in each currency that the tills take. */
export const PocketOffers = () => {
  const drawers = useActiveRecords('account').filter(({ kind }) => kind === 'drawer');
  const currencies = CURRENCIES.filter(each => drawers.some(({ currency }) => currency === each));
  const collectors = useActiveRecords('employee').filter(
    ({ id, role }) => role === 'collector' && !drawers.some(({ holderId }) => holderId === id)
  );
  if (currencies.length === 0) return null;

  return collectors.map(each => (
    <PocketOffer key={each.id} collector={each} currencies={currencies} />
  ));
};
