import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { readScan } from '../../../domain/codes.js';
import { RuleError } from '../../../domain/errors.js';
import { addToCart } from '../../actions/cart.js';
import { haptics } from '../../device/haptics.js';
import { createFrameFilter } from '../../till/frameFilter.js';
import { SHORTEST_CODE } from '../../till/scannedAmount.js';

/**
 * Every way that goods enter the cart. `miss` is the RuleError of the last try, if it added nothing;
 * `serialProduct` is the product whose serial is being asked for.
 */
export const useScanning = (shop, onAdded) => {
  const dispatch = useDispatch();
  const [miss, setMiss] = useState(null);
  const [serialProduct, setSerialProduct] = useState(null);
  const filterFrame = useRef(null);

  const actions = useMemo(() => {
    const add = ({ product, serial }, { isFromCamera = false } = {}) => {
      setSerialProduct(null);
      try {
        dispatch(addToCart(product, serial));
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        const needsSerial = error.code === 'serial_needed';
        // The camera stays open for the serial, which is on the same box.
        if (needsSerial && !isFromCamera) setSerialProduct(product);
        else setMiss(error);
        if (!needsSerial) haptics.miss();
        return;
      }
      setMiss(null);
      haptics.hit();
      onAdded();
    };

    const take = ({ scan, found }, options) => {
      if (found) return add(found, options);
      haptics.miss();
      setSerialProduct(null);
      return setMiss(new RuleError('unknown_code', 'Unknown code', { code: scan.barcode }));
    };

    const lookUp = text => {
      const scan = readScan(text);
      return { scan, found: shop.findCode(scan) };
    };

    // A scanner types after whatever the field held, so the code may be only the end of the text.
    const takeFromNumberField = text => {
      for (
        let start = 0;
        start <= Math.min(text.length - SHORTEST_CODE, SHORTEST_CODE);
        start += 1
      ) {
        const read = lookUp(text.slice(start));
        if (read.found) {
          take(read);
          return true;
        }
      }
      const isCode = /^\S{8,}$/.test(text) && !/[.,]/.test(text);
      if (isCode) take(lookUp(text));
      return isCode;
    };

    return {
      add,
      lookUp,
      takeFromNumberField,
      takeText: text => text.trim() && take(lookUp(text)),
      takeFrame: codes => {
        for (const read of filterFrame.current(codes, Date.now()))
          take(read, { isFromCamera: true });
      },
      /** Called as the camera opens, so that what it saw last time counts again. */
      forgetFrames: () => {
        filterFrame.current = createFrameFilter(scan => shop.findCode(scan));
      },
      askSerial: setSerialProduct,
      dismissMiss: () => setMiss(null),
    };
  }, [dispatch, shop, onAdded]);

  return { ...actions, miss, serialProduct };
};
