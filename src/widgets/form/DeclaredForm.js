import { useTranslation } from 'react-i18next';

import { ActionButton } from '../ActionButton.js';
import { ButtonRow } from '../ButtonRow.js';
import { NoticeBanner } from '../NoticeBanner.js';
import { PageFrame } from '../PageFrame.js';
import { FormFields } from './FormFields.js';
import { SubmitGuard } from './SubmitGuard.js';
import { useDeclaredForm } from './useDeclaredForm.js';

const resolve = (slot, form) =>
  typeof slot === 'function' ? slot(form.values, form.change) : slot;

/**
 * A whole form from fields declared as data, with its button fixed below. What `onSubmit` throws is
 * shown at the field that it names, or above the button, and everything typed stays. `notice`
 * gives words that must be seen before saving, so they stand by the button too.
 */
export const DeclaredForm = ({ submitLabel, otherAction, above, below, notice, ...options }) => {
  const { t } = useTranslation('common');
  const form = useDeclaredForm(options);
  const noticeText = form.staleText || notice?.(form.values);

  const footer = (
    <>
      {noticeText ? <NoticeBanner tone="accent" text={noticeText} /> : null}
      {form.failureText ? <NoticeBanner tone="bad" text={form.failureText} /> : null}
      <SubmitGuard>
        <ButtonRow>
          {otherAction}
          <ActionButton
            label={submitLabel ?? t('save')}
            busy={form.isSaving}
            onPress={form.submit}
          />
        </ButtonRow>
      </SubmitGuard>
    </>
  );

  return (
    <PageFrame scroll white footer={footer}>
      {resolve(above, form)}
      <FormFields form={form} />
      {resolve(below, form)}
    </PageFrame>
  );
};
