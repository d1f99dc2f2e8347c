import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { useFormat } from '../wording/useFormat.js';

const ChoiceField = ({ options, value, onChange, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <ChoiceChips label={frameProps.label} options={options} value={value} onChange={onChange} />
  </FieldFrame>
);

const subjectOf = counted => (counted?.some(each => each.accountId) ? 'sale' : 'goods');

/**
 * Gives the field for `nothingChangedHands`, from the `{ name, at }` of each product or account that
 * was counted since an entry. With no such count both answers come to the same, and there is no field.
 */
export const useCountedQuestion = () => {
  const { t } = useTranslation('counts');
  const format = useFormat();

  return (counted, about = subjectOf(counted)) =>
    counted?.length > 0 && {
      name: 'nothingChangedHands',
      component: ChoiceField,
      required: true,
      label: t(`question.${about}`, {
        counts: counted.map(({ name, at }) => `${name}, ${format.dateTime(at)}`).join('; '),
      }),
      options: [
        { value: false, label: t(`changesHands.${about}`) },
        { value: true, label: t('countStands') },
      ],
    };
};
