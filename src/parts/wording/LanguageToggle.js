import { useTranslation } from 'react-i18next';

import { LANGUAGE_LABELS } from '../../localization/translator.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';

const OPTIONS = Object.entries(LANGUAGE_LABELS).map(([value, label]) => ({ value, label }));

/** Switches the app's language. */
export const LanguageToggle = () => {
  const { t, i18n } = useTranslation('access');
  return (
    <SegmentedToggle
      label={t('language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={language => i18n.changeLanguage(language)}
    />
  );
};
