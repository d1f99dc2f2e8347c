import { act, fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from './native/phone.js';
import { launchApp, openSection, press, renderApp, type, waitForHome } from './renderApp.js';

/** A storekeeper's new receipt from Artel into Main. */
export const startReceipt = async shop => {
  await renderApp(shop.standIn, 'storekeeper', 'GoodsReceipt');
  await press('Supplier: Choose');
  await press('Artel');
  await press('Warehouse: Choose');
  await press('Main');
};

/** Types each text into the input with its label. */
export const fill = async texts => {
  for (const [label, text] of Object.entries(texts)) await type(label, text);
};

/** Opens the line of a product, and fills it in. */
export const openLine = async (name, texts) => {
  await press('Add product');
  await press(new RegExp(`^${name}`));
  await fill(texts);
};

/**
 * Hands over each code key by key and then an Enter, with no render between, as a phone does with a
 * keyboard scanner. So the input is never emptied, and holds the earlier codes too.
 */
export const scanInOneBatch = async (label, ...codes) => {
  const { onChangeText, onSubmitEditing } = (await screen.findByLabelText(label)).props;
  let text = '';
  await act(async () => {
    for (const code of codes) {
      for (const key of code) onChangeText((text += key));
      onSubmitEditing({ nativeEvent: { text } });
    }
  });
};

/** Types a code and presses Enter. */
export const enterCode = async (label, code) => {
  await type(label, code);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
};

/** Kills the app, starts it again, and opens a section. */
export const relaunchInto = async (standIn, section) => {
  await launchApp(standIn);
  await waitForHome();
  await openSection(section);
};

/** The next write arrives, but its answer is lost, and the connection with it until `reconnect`. */
export const loseNextAnswer = standIn =>
  standIn.set({
    loseAnswers: () => {
      standIn.set({ offline: true });
      return true;
    },
  });

/** Lets the phone hear of what has changed at the server. */
export const syncNow = () => setAppState('active');

/** Ends `loseNextAnswer`, and the phone notices. */
export const reconnect = standIn => {
  standIn.set({ loseAnswers: false, offline: false });
  return syncNow();
};

/** Presses Done and Save receipt, and gives the receipt that the server then has. */
export const finishReceipt = async ({ owner }) => {
  await press('Done');
  await press('Save receipt');
  await screen.findByText('Goods received');
  return (await owner.get('/batches')).items[0];
};

export const NO_CONNECTION = /^No connection to the server/;
