import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { contractStatus } from '../../../domain/contracts.js';
import { useToday } from '../../hooks/useToday.js';

const STATUS_TONES = { active: 'good', overdue: 'bad', closed: 'plain', cancelled: 'plain' };

/** A contract's name and its status today, as the screens show them. */
export const useContractWords = () => {
  const { t } = useTranslation('money');
  const today = useToday();
  return useMemo(
    () => ({
      // The server gives the number, so one made offline has none yet.
      title: ({ number }) =>
        number ? t('contract.numbered', { number }) : t('contract.unnumbered'),
      statusTag: contract => {
        const status = contractStatus(contract, today);
        return { label: t(`status.${status}`), tone: STATUS_TONES[status] };
      },
    }),
    [t, today]
  );
};
