import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { findWrite, sendOrFind } from '../../actions/writes.js';
import { useServices } from '../../hooks/useServices.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';

/**
 * `write(method, path, body)` resolves with the saved record. A POST keeps its clientId until it is
 * known to be saved, so no retry posts twice. If it was saved before the form was changed, the
 * employee is told, and that record is the result. An edit can safely be made again.
 */
export const useWrite = () => {
  const { t } = useTranslation('forms');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { newId } = useServices();
  const inDoubt = useRef(null);

  const send = async (method, path, body) => {
    const content = JSON.stringify(body);
    const intent = [method, path, method === 'POST' ? '' : content].join(' ');
    const last = inDoubt.current?.intent === intent ? inDoubt.current : null;
    const clientId = last?.clientId ?? newId();
    const earlier = last && last.content !== content && (await dispatch(findWrite(clientId)));
    if (earlier) return { record: earlier, isEarlier: true };
    inDoubt.current = { intent, content, clientId };
    return dispatch(sendOrFind(method, path, { ...body, clientId }));
  };

  return async (method, path, body) => {
    const { record, isEarlier } = await send(method, path, body);
    inDoubt.current = null;
    if (isEarlier) {
      await confirm({
        isNews: true,
        title: record.name ? t('earlier.savedNamed', { name: record.name }) : t('earlier.saved'),
        text: t('earlier.withoutChanges'),
        confirmLabel: t('earlier.understood'),
      });
    }
    return record;
  };
};
