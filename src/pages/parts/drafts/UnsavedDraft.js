import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../widgets/ActionButton.js';
import { NoticeBanner } from '../../../widgets/NoticeBanner.js';
import { useConfirm } from '../../../widgets/overlay/useConfirm.js';
import { ShopForm } from '../ShopForm.js';
import { useFormat } from '../useFormat.js';
import { useDraftSending } from './useDraftSending.js';

/** The form of a `DraftForm`. `resume(values)` fits kept values to the shop as it is now. */
export const UnsavedDraft = ({
  draft,
  path,
  initialValues,
  resume = values => values,
  above,
  below,
  onSaved,
  onDiscarded,
  ...formProps
}) => {
  const { t } = useTranslation('forms');
  const format = useFormat();
  const confirm = useConfirm();
  const [kept] = useState(draft.get);
  const isStorable = useSyncExternalStore(draft.onStored, draft.isStorable);
  const { send, findOut } = useDraftSending(draft, path, onSaved);
  const isResumed = Boolean(kept.form || kept.line);

  const discard = async () => {
    const isSaved = await findOut().catch(() => null);
    if (isSaved) return;
    const question = {
      title: t('draft.discardQuestion'),
      text: isSaved === null ? t('draft.mayBeSaved') : undefined,
      confirmLabel: t('draft.discard'),
    };
    if (!(await confirm(question))) return;
    draft.restart();
    onDiscarded();
  };

  const renderAbove = values => (
    <>
      {!isStorable && <NoticeBanner tone="bad" text={t('draft.notStorable')} />}
      {isResumed && (
        <NoticeBanner
          icon="file-edit-outline"
          text={t('draft.kept', { time: format.dateTime(kept.at) })}
          action={{ label: t('draft.discard'), onPress: discard }}
        />
      )}
      {above?.(values)}
    </>
  );

  const renderBelow = values => (
    <>
      {below?.(values)}
      {!isResumed && draft.get().form && (
        <ActionButton variant="text" label={t('draft.discardDraft')} onPress={discard} />
      )}
    </>
  );

  return (
    <ShopForm
      {...formProps}
      initialValues={kept.form ? resume(kept.form) : initialValues}
      isResumed={isResumed}
      onValues={form => draft.update({ form, sent: draft.get().sent && 'changed' })}
      leavingText={isStorable ? t('draft.staysKept') : undefined}
      above={renderAbove}
      below={renderBelow}
      onSubmit={send}
    />
  );
};
