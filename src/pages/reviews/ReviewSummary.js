import { useTranslation } from 'react-i18next';

import { useQueryWords } from '../../parts/queries/useQueryWords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { FactLines } from './KindFacts.js';
import { RelatedRecords } from './RelatedRecords.js';
import { factsOf } from './reviewKinds.js';
import { useProblemWords } from './useProblemWords.js';
import { useReviewWords } from './useReviewWords.js';

/** Why work came before the owner, what it was, what it clashed with, and how it ended. */
export const ReviewSummary = ({ review, query }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const words = useReviewWords();
  const problemWords = useProblemWords();
  const { errorText } = useQueryWords(query);
  const { kind, state, body, resolution, subjects = [], clashes = [] } = review;
  const { party, amount, at, byName } = words.name(review);
  const Facts = factsOf(review);

  return (
    <>
      {resolution && <NoticeBanner tone="good" text={words.ending(review)} />}
      {review.details.map((problem, index) => (
        <NoticeBanner
          key={index}
          tone={resolution ? 'plain' : 'bad'}
          text={problemWords.inFull(problem)}
        />
      ))}
      {!resolution && (
        <AppText size="small">
          {state === 'held' ? t('meaning.held') : t([`meaning.${kind}`, 'meaning.other'])}
        </AppText>
      )}
      <DetailSection>
        <FactLines
          facts={[
            [t('party'), party],
            [t('madeBy'), byName],
            [t('madeAt'), format.dateTime(at)],
            [t('common:note'), body.note],
          ]}
        />
        {Facts && <Facts review={review} body={body} total={amount} />}
        {amount && kind !== 'cashCount' && (
          <DetailLine strong label={t('common:total')} value={amount} />
        )}
        {resolution && (
          <DetailLine
            label={t('decided')}
            value={format.dateTime(resolution.at)}
            note={resolution.byName}
          />
        )}
      </DetailSection>
      <RelatedRecords title={t('related.clashes')} records={clashes} />
      <RelatedRecords
        title={t('related.subjects')}
        records={subjects.filter(({ type }) => type !== 'payment')}
      />
      {errorText ? (
        <NoticeBanner
          text={errorText}
          action={{ label: t('common:retry'), onPress: query.reload }}
        />
      ) : null}
    </>
  );
};
