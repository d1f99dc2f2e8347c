import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useFormat } from '../wording/useFormat.js';

/**
 * What every form that is kept in a `draft` needs: what was `kept` when it opened, its options for
 * `useDeclaredForm`, the banners that tell of the draft, and `discard(warning)`, which asks first.
 */
export const useResumedDraft = (draft, onDiscarded) => {
  const { t } = useTranslation('forms');
  const format = useFormat();
  const confirm = useConfirm();
  const [kept] = useState(draft.get);
  const isStorable = useSyncExternalStore(draft.onStored, draft.isStorable);
  const isResumed = Boolean(kept.form || kept.line);

  const discard = async warning => {
    const title = t('draft.discardQuestion');
    if (!(await confirm({ title, text: warning, confirmLabel: t('draft.discard') }))) return;
    draft.restart();
    onDiscarded();
  };

  const renderBanners = onDiscard => (
    <>
      {!isStorable && <NoticeBanner tone="bad" text={t('draft.notStorable')} />}
      {isResumed && (
        <NoticeBanner
          icon="file-edit-outline"
          text={t('draft.kept', { time: format.dateTime(kept.at) })}
          action={{ label: t('draft.discard'), onPress: () => onDiscard() }}
        />
      )}
    </>
  );

  const formOptions = {
    isResumed,
    onValues: form => draft.update({ form, sent: draft.get().sent && 'changed' }),
    leavingText: isStorable ? t('draft.staysKept') : undefined,
  };

  return { kept, formOptions, renderBanners, discard };
};
