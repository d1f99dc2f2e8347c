import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SavedDraft } from '../../src/parts/drafts/SavedDraft.js';
import { ShopForm } from '../../src/parts/forms/ShopForm.js';
import { NewUnitRows } from '../../src/parts/serials/NewUnitRows.js';
import { FullSheet } from '../../src/widgets/FullSheet.js';
import { renderWidget } from '../support/renderWidget.js';

const TOWN = {
  name: 'town',
  type: 'picker',
  label: 'Town',
  options: [{ value: 1, label: 'Nukus' }],
};

const pressAtOnce = name =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const press = async name => {
  await act(async () => jest.advanceTimersByTime(1000));
  await pressAtOnce(name);
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap that opens a form, or closes a sheet or question above it, does not save it', async () => {
  const onSubmit = jest.fn();
  renderWidget(
    <FullSheet title="Form" onClose={jest.fn()}>
      <ShopForm fields={[TOWN]} onSubmit={onSubmit} />
    </FullSheet>
  );
  await pressAtOnce('Save');
  await press('Town: Choose');
  await press('Nukus');
  await pressAtOnce('Save');
  await press('Close');
  await press('Stay');
  await pressAtOnce('Save');
  expect(onSubmit).not.toHaveBeenCalled();

  await press('Save');
  expect(onSubmit.mock.calls).toEqual([[{ town: 1 }, { town: 1 }]]);
});

test('a double tap on Save does not dismiss what was saved', async () => {
  const onAnother = jest.fn();
  renderWidget(
    <SavedDraft record={{}} text="Received" another="New receipt" onAnother={onAnother} />
  );
  await pressAtOnce('New receipt');
  expect(onAnother).not.toHaveBeenCalled();
  await press('New receipt');
  expect(onAnother).toHaveBeenCalledTimes(1);
});

test("a double tap on a unit's cross removes one unit", async () => {
  const ScannedUnits = () => {
    const [units, setUnits] = useState([['S1'], ['S2']]);
    const remove = unit => setUnits(units.filter(other => other !== unit));
    return <NewUnitRows units={units} doubtOf={() => null} onRemove={remove} />;
  };
  renderWidget(<ScannedUnits />);
  await press('Remove S2');
  await pressAtOnce('Remove S1');
  expect(screen.queryByText('S2')).toBeNull();
  expect(screen.getByText('S1')).toBeOnTheScreen();
});
