import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useCommandWords } from '../parts/useCommandWords.js';
import { HeldCommandsContext } from './HeldCommandsProvider.js';

/** Tells an employee which of their offline entries were not posted and wait for the owner. */
export const HeldNotices = () => {
  const { t } = useTranslation('home');
  const wordsOf = useCommandWords();
  const { held, dismiss } = useContext(HeldCommandsContext);

  return held.map(command => {
    const { title, party, amount } = wordsOf(command);
    return (
      <NoticeBanner
        key={command.clientId}
        tone="bad"
        text={t('held', { what: [title, party, amount].filter(Boolean).join(', ') })}
        action={{ label: t('common:close'), onPress: () => dismiss(command) }}
      />
    );
  });
};
