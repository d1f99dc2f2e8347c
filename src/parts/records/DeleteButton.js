import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useWrite } from '../forms/useWrite.js';
import { useErrorText } from '../wording/useErrorText.js';

/** Deletes the record at `path` after asking. The server archives one that has history. */
export const DeleteButton = ({ path, name, warning, onDeleted, style }) => {
  const { t } = useTranslation('stock');
  const confirm = useConfirm();
  const toast = useToast();
  const write = useWrite();
  const errorText = useErrorText();

  const remove = async () => {
    const question = {
      title: t('removal.question', { name }),
      text: [warning, t('removal.consequence')].filter(Boolean).join('\n'),
      confirmLabel: t('common:delete'),
    };
    if (!(await confirm(question))) return;
    try {
      const { removed } = await write('DELETE', path);
      toast(removed ? t('removal.deleted', { name }) : t('removal.archived', { name }));
      onDeleted();
    } catch (error) {
      toast(errorText(error), { tone: 'bad' });
    }
  };

  return (
    <ActionButton variant="danger" label={t('common:delete')} onPress={remove} style={style} />
  );
};
