import { useTranslation } from 'react-i18next';

import { sendWrite } from '../../actions/commands.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { RestoreReport } from './RestoreReport.js';

/** What has come back since the server was restored. The owner ends the wait for phones here. */
export const RestorePage = () => {
  const { t } = useTranslation('restore');
  const attempt = useAttempt();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const { data, error, reload } = useQuery('/restore');

  if (!data && error) {
    const retry = { label: t('common:retry'), onPress: reload };
    return <StateMessage icon="alert-circle-outline" text={errorText(error)} action={retry} />;
  }
  if (!data) return <BusyIndicator fill />;
  const { restore } = data;
  if (!restore) return <StateMessage icon="check" text={t('over')} hint={t('overHint')} />;

  const step = restore.waiting.count > 0 ? 'stop-waiting' : 'finish';
  const takeStep = async () => {
    const question = { title: t(`steps.${step}.question`), text: t(`steps.${step}.text`) };
    if (!(await confirm({ ...question, confirmLabel: t(`steps.${step}.confirm`) }))) return;
    await attempt(sendWrite('POST', `/restore/${step}`));
    await reload();
  };

  return (
    <PageFrame
      scroll
      footer={<ActionButton label={t(`steps.${step}.button`)} onPress={takeStep} />}
    >
      <RestoreReport {...restore} />
    </PageFrame>
  );
};
