import { screen } from '@testing-library/react-native';

import { readAmount, readQuantity, readRate } from '../../domain/typedNumbers.js';
import { useFormat } from '../../src/parts/wording/useFormat.js';
import { AppText } from '../../src/widgets/AppText.js';
import { AmountField } from '../../src/widgets/fields/AmountField.js';
import { QuantityField, RateField } from '../../src/widgets/fields/DecimalFields.js';
import { renderWidget } from '../support/renderWidget.js';

const Figures = () => {
  const format = useFormat();
  return (
    <>
      <AppText>{`${format.qty(146.5, 'kg')} ${format.money(125_050, 'USD')}`}</AppText>
      <QuantityField label="qty" unit="kg" value={1.255} />
      <AmountField label="amount" currency="USD" value={125_050} />
      <RateField label="rate" value={12_650.5} />
    </>
  );
};

test.each([
  ['en', '146.5 kg $1 250.50', '.'],
  ['uz', '146,5 kg $1 250,50', ','],
  ['ru', '146,5 кг $1 250,50', ','],
])('%s writes %s, and its fields read back what they show', (language, text, mark) => {
  renderWidget(<Figures />, language);
  expect(screen.getByText(text)).toBeTruthy();
  const shown = ['qty', 'amount', 'rate'].map(label => screen.getByLabelText(label).props.value);
  expect(shown.filter(each => !each.includes(mark))).toEqual([]);
  const [qty, amount, rate] = shown;
  const readings = [readQuantity(qty, 'kg'), readAmount(amount, 'USD'), readRate(rate)];
  expect(readings.map(({ value }) => value)).toEqual([1.255, 125_050, 12_650.5]);
});
