import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMANDS } from '../../../domain/commands/index.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useCommandWords } from '../parts/useCommandWords.js';
import { useWrite } from '../parts/useWrite.js';
import { ConfirmSaleForm } from './ConfirmSaleForm.js';
import { PostHeldForm } from './PostHeldForm.js';
import { RejectionSheet } from './RejectionSheet.js';
import { ReviewSummary } from './ReviewSummary.js';

/** A command that was held because it could not be read has fields of any sort. These fit. */
const readableFields = ({ kind, body }) =>
  Object.fromEntries(
    Object.entries(COMMANDS[kind]?.schema.shape ?? {}).map(([name, field]) => [
      name,
      field.safeParse(body[name]).data,
    ])
  );

/** One review: confirm or reject a flagged sale, or post or dismiss what was held. */
export const ReviewSheet = ({ review: stored, onClose }) => {
  const review = useMemo(() => ({ ...stored, body: readableFields(stored) }), [stored]);
  const { t } = useTranslation('reviews');
  const write = useWrite();
  const toast = useToast();
  const { title } = useCommandWords()(review);
  const [isRejecting, setIsRejecting] = useState(false);
  const AcceptanceForm = review.state === 'flagged' ? ConfirmSaleForm : PostHeldForm;

  const resolve = async resolution => {
    await write('POST', `/reviews/${review.id}/resolve`, resolution);
    onClose();
    toast(t(`done.${review.state}.${resolution.action}`));
  };

  return (
    <FullSheet title={title} onClose={onClose}>
      <AcceptanceForm
        review={review}
        onResolve={resolve}
        above={<ReviewSummary review={review} />}
        otherAction={
          (review.state === 'held' || review.kind === 'sale') && (
            <ActionButton
              variant="danger"
              label={t(`reject.${review.state}`)}
              onPress={() => setIsRejecting(true)}
            />
          )
        }
      />
      {isRejecting && (
        <RejectionSheet review={review} onResolve={resolve} onClose={() => setIsRejecting(false)} />
      )}
    </FullSheet>
  );
};
