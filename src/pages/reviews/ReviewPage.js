import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMANDS } from '../../../domain/commands/index.js';
import { readableBody } from '../../../domain/commands/storedCommands.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { decisionOf } from './reviewKinds.js';
import { ReviewSummary } from './ReviewSummary.js';
import { useReviewWords } from './useReviewWords.js';

/** The review as the phone has it, with what only the server adds: its related records, and its end. */
const useReview = opened => {
  const copied = useShop(shop => shop.get('review', opened.id), [opened.id]);
  const query = useQuery(`/reviews/${opened.id}`);
  const review = useMemo(() => {
    const latest = { ...opened, ...query.data, ...copied };
    return COMMANDS[latest.kind] ? { ...latest, body: readableBody(latest) } : latest;
  }, [opened, query.data, copied]);
  return { review, query };
};

/** One review. It is a page, so that Back from a record that it links to returns here. */
export const ReviewPage = ({ navigation, route }) => {
  const { t } = useTranslation('reviews');
  const { review, query } = useReview(route.params.review);
  const write = useWrite();
  const toast = useToast();
  const words = useReviewWords();
  const [isRejecting, setIsRejecting] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const { title } = words.name(review);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // Only once the form is gone, or it would ask about what was typed into it.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [navigation, isDone]);

  const resolve = async resolution => {
    const resolved = await write('POST', `/reviews/${review.id}/resolve`, resolution);
    setIsDone(true);
    toast(words.outcome(resolved));
  };

  const summary = <ReviewSummary review={review} query={query} />;
  if (review.resolution || isDone) return <PageFrame scroll>{summary}</PageFrame>;

  const { Form, Rejection, rejectLabel } = decisionOf(review, t);
  return (
    <>
      <Form
        review={review}
        onResolve={resolve}
        above={summary}
        otherAction={
          Rejection && (
            <ActionButton
              variant="danger"
              label={rejectLabel}
              onPress={() => setIsRejecting(true)}
            />
          )
        }
      />
      {isRejecting && Rejection && (
        <Rejection review={review} onResolve={resolve} onClose={() => setIsRejecting(false)} />
      )}
    </>
  );
};
