import { useCallback, useState } from 'react';

import { useServices } from './useServices.js';

/** `[clientId, renew]`: one id for one intent, made before the tap, so a double tap writes once. */
export const useClientId = () => {
  const { newId } = useServices();
  const [clientId, setClientId] = useState(newId);
  return [clientId, useCallback(() => setClientId(newId()), [newId])];
};
