import { useEffect } from 'react';

import { useDraft } from '../../hooks/useDraft.js';
import { useQuery } from '../../hooks/useQuery.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { TransferActions } from './TransferActions.js';
import { TransferDetails } from './TransferDetails.js';

/** One transfer, which is accepted or cancelled here while it is on its way. */
export const TransferPage = ({ route }) => {
  const { transferId } = route.params;
  const query = useQuery(`/transfers/${transferId}`);
  const { worksIn } = useWorkplace();
  const arrivalDraft = useDraft(`arrival/${transferId}`);
  const hasEnded = Boolean(query.data) && query.data.status !== 'sent';

  // However the transfer ended, and on whichever phone, a count of it is no longer needed.
  useEffect(() => {
    if (hasEnded && arrivalDraft?.get().form) arrivalDraft.restart();
  }, [hasEnded, arrivalDraft]);

  const actionsFor = transfer => {
    const [mayCancel, mayAccept] = [transfer.fromWh, transfer.toWh].map(worksIn);
    if (hasEnded || !(mayAccept || mayCancel)) return null;
    return (
      <TransferActions
        transfer={transfer}
        arrivalDraft={arrivalDraft}
        mayAccept={mayAccept}
        mayCancel={mayCancel}
        onClosed={query.reload}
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
