import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';

/** Asks which of the `choices` is this phone's drawer for a currency. */
export const DrawerQuestion = ({ currency, choices, drawer, onChoose }) => {
  const { t } = useTranslation('sale');

  return (
    <DoubleTapGuard changedBy={currency}>
      <DetailSection title={t(`drawer.question.${currency}`)}>
        <AppText size="small">{t('drawer.hint')}</AppText>
        {choices.map(({ id, name }) => (
          <ActionButton
            key={id}
            variant="outlined"
            icon={id === drawer?.id ? 'check' : undefined}
            label={name}
            onPress={() => onChoose(id)}
          />
        ))}
      </DetailSection>
    </DoubleTapGuard>
  );
};
