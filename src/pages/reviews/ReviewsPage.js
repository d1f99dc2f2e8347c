import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { syncNow } from '../../actions/sync.js';
import { usePagedQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { useProblemWords } from './useProblemWords.js';
import { useReviewWords } from './useReviewWords.js';

const ICON = 'clipboard-check-outline';

const oldestFirst = (one, other) => Date.parse(one.at) - Date.parse(other.at);

const useColumns = () => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { inBrief } = useProblemWords();
  const { name, outcome } = useReviewWords();

  return useMemo(
    () => [
      {
        key: 'what',
        text: review => name(review).party ?? name(review).title,
        subtext: review => {
          const { title, party, at, byName } = name(review);
          return [party && title, format.dateTime(at), byName].filter(Boolean).join(' · ');
        },
        tag: ({ details, resolution }) => ({
          label: [...new Set(details.map(inBrief))].join('; '),
          tone: resolution ? 'plain' : 'bad',
        }),
      },
      {
        key: 'amount',
        align: 'right',
        text: review => {
          // Beside the word "short", all that was counted would read as what is missing.
          const difference = review.details.find(
            ({ code }) => code === 'count_difference'
          )?.details;
          return difference
            ? format.money(difference.amount, difference.currency)
            : name(review).amount;
        },
        subtext: review => (review.resolution ? outcome(review) : t(`state.${review.state}`)),
      },
    ],
    [t, format, inBrief, name, outcome]
  );
};

const WaitingList = listProps => {
  const { t } = useTranslation('reviews');
  const dispatch = useDispatch();
  const reviews = useShop(shop => [...shop.all('review')].sort(oldestFirst), []);
  return (
    <RecordList
      items={reviews}
      onRefresh={() => dispatch(syncNow())}
      empty={{ icon: ICON, text: t('empty'), hint: t('emptyHint') }}
      {...listProps}
    />
  );
};

const ResolvedList = listProps => {
  const { t } = useTranslation('reviews');
  const query = usePagedQuery('/reviews', { resolved: true });
  return <QueryList query={query} empty={{ icon: ICON, text: t('noneResolved') }} {...listProps} />;
};

const LISTS = { waiting: WaitingList, resolved: ResolvedList };

/** Work that broke a rule by the time it reached the server: what waits, and what was decided. */
export const ReviewsPage = ({ navigation }) => {
  const { t } = useTranslation('reviews');
  const columns = useColumns();
  const [shown, setShown] = useState('waiting');
  const List = LISTS[shown];

  return (
    <PageFrame>
      <List
        columns={columns}
        onPressItem={review => navigation.navigate('Review', { review })}
        header={
          <SegmentedToggle
            label={t('common:sections.reviews')}
            options={Object.keys(LISTS).map(value => ({ value, label: t(`lists.${value}`) }))}
            value={shown}
            onChange={setShown}
          />
        }
      />
    </PageFrame>
  );
};
