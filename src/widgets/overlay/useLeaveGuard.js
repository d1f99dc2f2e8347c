import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm.js';

/** Inside a sheet: adds a check that must resolve true before the sheet closes. */
export const SheetGuardContext = createContext(null);

/**
 * Asks before unsaved input is lost to the back button or to closing the sheet, with `text` under
 * the question. Returns `whileSaving(work)`, during which the page may navigate away unasked.
 */
export const useLeaveGuard = (hasUnsavedInput, text) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const guardSheet = useContext(SheetGuardContext);
  const isSaving = useRef(false);

  useEffect(() => {
    if (!hasUnsavedInput) return undefined;
    const mayLeave = () =>
      confirm({
        title: t('discardQuestion'),
        text,
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
      });
    if (guardSheet) return guardSheet(mayLeave);

    return navigation.addListener('beforeRemove', async event => {
      if (isSaving.current) return;
      event.preventDefault();
      if (await mayLeave()) navigation.dispatch(event.data.action);
    });
  }, [hasUnsavedInput, text, guardSheet, navigation, confirm, t]);

  return async work => {
    isSaving.current = true;
    try {
      return await work();
    } finally {
      isSaving.current = false;
    }
  };
};
