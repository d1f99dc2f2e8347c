import { useDispatch } from 'react-redux';

import { sendWrite } from '../../actions/commands.js';
import { useClientId } from '../../hooks/useClientId.js';

/** `write(method, path, body)` keeps one clientId until it succeeds, so a retry never posts twice. */
export const useWrite = () => {
  const dispatch = useDispatch();
  const [clientId, renew] = useClientId();

  return async (method, path, body) => {
    const record = await dispatch(sendWrite(method, path, { ...body, clientId }));
    renew();
    return record;
  };
};
