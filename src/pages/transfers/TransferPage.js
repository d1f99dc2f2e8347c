import { useQuery } from '../../hooks/useQuery.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { QueryView } from '../parts/QueryView.js';
import { useWorkplace } from '../stock/useWorkplace.js';
import { TransferActions } from './TransferActions.js';
import { TransferDetails } from './TransferDetails.js';

/** One transfer, which is accepted or cancelled here while it is on its way. */
export const TransferPage = ({ route }) => {
  const query = useQuery(`/transfers/${route.params.transferId}`);
  const { worksIn } = useWorkplace();

  const actionsFor = transfer => {
    const [mayCancel, mayAccept] = [transfer.fromWh, transfer.toWh].map(worksIn);
    if (transfer.status !== 'sent' || !(mayAccept || mayCancel)) return null;
    return (
      <TransferActions
        transfer={transfer}
        mayAccept={mayAccept}
        mayCancel={mayCancel}
        onSettled={query.reload}
      />
    );
  };

  return (
    <QueryView query={query}>
      {transfer => (
        <PageFrame scroll footer={actionsFor(transfer)}>
          <TransferDetails transfer={transfer} />
        </PageFrame>
      )}
    </QueryView>
  );
};
