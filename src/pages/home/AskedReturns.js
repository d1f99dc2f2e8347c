import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useScreens } from '../../hooks/useScreens.js';
import { useServices } from '../../hooks/useServices.js';
import { ApprovalBanner } from '../../parts/approvals/ApprovalBanner.js';
import { useApprovals } from '../../parts/approvals/useApprovals.js';
import { selectEmployee } from '../../selectors/session.js';

/** For a cashier: the returns that they asked the owner about and left. A tap opens one as it was asked. */
export const AskedReturns = () => {
  const { t } = useTranslation('approvals');
  const { openScreen } = useScreens();
  const { shop } = useServices();
  const employeeId = useSelector(selectEmployee)?.id;
  const isOpen = ({ command, by, state, expiresAt }) =>
    command === 'return' &&
    by === employeeId &&
    state !== 'spent' &&
    Date.parse(expiresAt) >= shop.now();

  return useApprovals()
    .filter(isOpen)
    .map(approval => {
      const { id, body, shown } = approval;
      const sale = { number: shown.saleNumber };
      return (
        <ApprovalBanner
          key={id}
          approval={approval}
          subject={body.forExchange ? t('return.exchange', sale) : t('return.title', sale)}
          onPress={() => openScreen('Return', { saleId: body.saleId, asked: body })}
        />
      );
    });
};
