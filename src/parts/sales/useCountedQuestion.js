import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { useFormat } from '../wording/useFormat.js';

const ChoiceField = ({ options, value, onChange, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <ChoiceChips label={frameProps.label} options={options} value={value} onChange={onChange} />
  </FieldFrame>
);

/**
 * Gives the field for `nothingChangedHands`, from the `{ name, at }` of each product that was counted
 * since it left. With no such count both answers come to the same, and there is no field.
 */
export const useCountedQuestion = () => {
  const { t } = useTranslation('counts');
  const format = useFormat();

  return counted =>
    counted?.length > 0 && {
      name: 'nothingChangedHands',
      component: ChoiceField,
      required: true,
      label: t('question', {
        counts: counted.map(({ name, at }) => `${name}, ${format.dateTime(at)}`).join('; '),
      }),
      options: [
        { value: false, label: t('comeBack') },
        { value: true, label: t('countStands') },
      ],
    };
};
