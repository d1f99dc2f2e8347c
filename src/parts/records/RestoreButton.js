import { useTranslation } from 'react-i18next';

import { sendWrite } from '../../actions/commands.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useAttempt } from '../forms/useAttempt.js';

/** Brings `record`, which is at `path`, back from the archive. */
export const RestoreButton = ({ path, record, onRestored, style }) => {
  const { t } = useTranslation('common');
  const attempt = useAttempt();
  const toast = useToast();

  const restore = async () => {
    const change = record.deleted ? { deleted: false } : { active: true };
    if (!(await attempt(sendWrite('PATCH', path, change)))) return;
    toast(t('restored', { name: record.name }));
    onRestored?.();
  };

  return (
    <ActionButton
      variant="outlined"
      icon="restore"
      label={t('restore')}
      onPress={restore}
      style={style}
    />
  );
};
