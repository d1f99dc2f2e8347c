import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '../GlyphButton.js';
import { TextField } from './TextField.js';

/** A hidden input with a button that reveals it. */
export const PasswordField = props => {
  const { t } = useTranslation('common');
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <GlyphButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('hideTyped') : t('showTyped')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};
