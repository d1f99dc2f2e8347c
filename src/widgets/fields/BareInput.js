import { useTranslation } from 'react-i18next';
// eslint-disable-next-line no-restricted-syntax
import { TextInput } from 'react-native';

import { selectingOnFocus } from '../../device/caret.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useCodeEntry } from './useCodeEntry.js';

/**
 * The `TextInput` under every field, which evens out the phones' habits. `onSubmit` gets the text,
 * as a scanner's last keys come with its Enter, before `value` has caught up.
 */
export const BareInput = ({ onSubmit, selectTextOnFocus, ...inputProps }) => {
  const { t } = useTranslation('common');
  const entry = useCodeEntry({ ...inputProps, onSubmit });

  return (
    <TextInput
      placeholderTextColor={PALETTE.secondary}
      selectionColor={PALETTE.selection}
      cursorColor={PALETTE.accent}
      inputAccessoryViewButtonLabel={
        inputProps.enterKeyHint === 'next' ? t('keypad.next') : t('keypad.done')
      }
      {...inputProps}
      {...entry}
      {...(selectTextOnFocus && selectingOnFocus(inputProps))}
    />
  );
};
