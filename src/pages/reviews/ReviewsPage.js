import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { syncNow } from '../../actions/sync.js';
import { useShop } from '../../hooks/useShop.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { useCommandWords } from '../parts/useCommandWords.js';
import { useErrorText } from '../parts/useErrorText.js';
import { useFormat } from '../parts/useFormat.js';
import { ReviewSheet } from './ReviewSheet.js';

const oldestFirst = (one, other) => Date.parse(one.at) - Date.parse(other.at);

const useColumns = () => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const errorText = useErrorText();
  const wordsOf = useCommandWords();

  return useMemo(() => {
    const briefly = ({ code, details }) => errorText({ code, details: { reason: details.reason } });
    return [
      {
        key: 'what',
        text: review => wordsOf(review).title,
        subtext: ({ at, byName }) => `${format.dateTime(at)} · ${byName}`,
        tag: ({ details }) => ({
          label: [...new Set(details.map(briefly))].join('; '),
          tone: 'bad',
        }),
      },
      {
        key: 'amount',
        align: 'right',
        text: review => wordsOf(review).amount,
        subtext: ({ state }) => t(`state.${state}`),
      },
    ];
  }, [t, format, errorText, wordsOf]);
};

/** Work that broke a rule by the time it reached the server, and waits for the owner. */
export const ReviewsPage = () => {
  const { t } = useTranslation('reviews');
  const dispatch = useDispatch();
  const reviews = useShop(shop => [...shop.all('review')].sort(oldestFirst), []);
  const columns = useColumns();
  const [opened, setOpened] = useState(null);

  return (
    <PageFrame>
      <RecordList
        items={reviews}
        columns={columns}
        onPressItem={setOpened}
        onRefresh={() => dispatch(syncNow())}
        empty={{ icon: 'clipboard-check-outline', text: t('empty'), hint: t('emptyHint') }}
      />
      {opened && <ReviewSheet review={opened} onClose={() => setOpened(null)} />}
    </PageFrame>
  );
};
