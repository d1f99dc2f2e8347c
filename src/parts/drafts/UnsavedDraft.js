import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { ShopForm } from '../forms/ShopForm.js';
import { useDraftSending } from './useDraftSending.js';
import { useResumedDraft } from './useResumedDraft.js';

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
  const { kept, formOptions, renderBanners, discard } = useResumedDraft(draft, onDiscarded);
  const { send, findOut } = useDraftSending(draft, path, onSaved);

  const discardUnlessSaved = async () => {
    const isSaved = await findOut().catch(() => null);
    if (!isSaved) await discard(isSaved === null ? t('draft.mayBeSaved') : undefined);
  };

  const renderAbove = values => (
    <>
      {renderBanners(discardUnlessSaved)}
      {above?.(values)}
    </>
  );

  const renderBelow = values => (
    <>
      {below?.(values)}
      {!formOptions.isResumed && draft.get().form && (
        <ActionButton variant="text" label={t('draft.discardDraft')} onPress={discardUnlessSaved} />
      )}
    </>
  );

  return (
    <ShopForm
      {...formProps}
      {...formOptions}
      initialValues={kept.form ? resume(kept.form) : initialValues}
      above={renderAbove}
      below={renderBelow}
      onSubmit={send}
    />
  );
};
