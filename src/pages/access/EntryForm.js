import { useErrorText } from '../../parts/wording/useErrorText.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FormFields } from '../../widgets/form/FormFields.js';
import { useDeclaredForm } from '../../widgets/form/useDeclaredForm.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

/** A declared form inside an `EntryCard`, with its button right under the fields. */
export const EntryForm = ({ submitLabel, ...options }) => {
  const describeError = useErrorText();
  const form = useDeclaredForm({ describeError, guardLeaving: false, ...options });

  return (
    <>
      <FormFields form={form} />
      {form.failureText ? <NoticeBanner tone="bad" text={form.failureText} /> : null}
      <ActionButton label={submitLabel} busy={form.isSaving} onPress={form.submit} />
    </>
  );
};
