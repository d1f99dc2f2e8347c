import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { readScan, scannedCodeOf } from '../../../domain/codes.js';
import { RuleError } from '../../../domain/errors.js';
import { addToCart } from '../../actions/cart.js';
import { haptics } from '../../device/haptics.js';
import { missDismissed, scanMissed } from '../../reducers/cart.js';
import { createFrameFilter } from '../../till/frameFilter.js';
import { unknownCodeMiss } from '../../till/misses.js';
import { splitOffScan } from '../../till/scannedAmount.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useTillErrorText } from './useTillErrorText.js';

/** Refusals that leave nothing uncharged, so the cart keeps no miss of them. */
const PASSING_REFUSALS = ['serial_in_cart', 'completing'];

// No quantity is this long.
const LOOKS_LIKE_A_CODE = /^[^\s.,]{8,}$/;

/** Every way that goods enter the cart. `serialProduct` is the one whose serial is being asked for. */
export const useScanning = (shop, onAdded) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useTillErrorText();
  const [serialProduct, setSerialProduct] = useState(null);
  const filterFrame = useRef(null);

  const actions = useMemo(() => {
    const askWhich = product => {
      // A browser gives the focus back when a sheet closes, which would open search again.
      Keyboard.dismiss();
      setSerialProduct(product);
    };

    const add = ({ product, serial, qty }, { isFromCamera = false } = {}) => {
      setSerialProduct(null);
      try {
        dispatch(addToCart(product, serial, qty));
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        if (PASSING_REFUSALS.includes(error.code)) toast(errorText(error), { tone: 'bad' });
        if (error.code !== 'serial_needed') haptics.miss();
        // The camera stays open for the serial, which is on the same box.
        else if (!isFromCamera) askWhich(product);
        return;
      }
      haptics.hit();
      onAdded();
    };

    const take = ({ scan, found }, options) => {
      // A label is none of its product's barcodes, so adding that product would not end its miss.
      if (found?.qty) dispatch(missDismissed(unknownCodeMiss(scan.barcode).key));
      // A refusal names a unit by its `code`, which must be the IMEI that the cashier is looking at.
      const serial = found?.serial && { ...found.serial, code: scannedCodeOf(found.serial, scan) };
      if (found) return add({ ...found, serial }, options);
      haptics.miss();
      setSerialProduct(null);
      return dispatch(scanMissed(unknownCodeMiss(scan.barcode)));
    };

    const takeText = text => {
      const scan = readScan(text);
      if (scan.text) take({ scan, found: shop.findCode(scan) });
    };

    const takeFromNumberField = text => {
      const code = splitOffScan(shop, text)?.code ?? (LOOKS_LIKE_A_CODE.test(text) && text);
      if (code) takeText(code);
      return Boolean(code);
    };

    return {
      add,
      takeText,
      takeFromNumberField,
      takeFrame: codes => {
        for (const read of filterFrame.current(codes, Date.now()))
          take(read, { isFromCamera: true });
      },
      /** Called as the camera opens, so that what it saw last time counts again. */
      forgetFrames: () => {
        filterFrame.current = createFrameFilter(scan => shop.findCode(scan));
      },
      askSerial: setSerialProduct,
    };
  }, [dispatch, shop, onAdded, toast, errorText]);

  return { ...actions, serialProduct };
};
