import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readScan } from '../../../domain/codes.js';
import { haptics } from '../../device/haptics.js';
import { useShop } from '../../hooks/useShop.js';
import { createFrameFilter } from '../../till/frameFilter.js';
import { countOneMore, createCodeFinder, toArrival } from './arrivals.js';

/**
 * Counts scans into a form that has a field for each line, named by its product's id. `notices`
 * tell of the last scan, and of every code that was not sent: the next scan must not hide those.
 */
export const useArrivalScanning = (lines, form) => {
  const { t } = useTranslation('shelves');
  const findCode = useShop(shop => createCodeFinder(shop, lines), [lines]);
  const [lastScan, setLastScan] = useState(null);
  const [strayCodes, setStrayCodes] = useState([]);
  const filterFrame = useRef(null);

  const forgetFrames = useCallback(() => {
    filterFrame.current = null;
  }, []);

  const countInto = (line, found) => {
    let outcome;
    form.change(line.productId, count => {
      outcome = countOneMore(line, count, found);
      return outcome.count ?? count;
    });
    return outcome;
  };

  /** Says whether the scan was counted. */
  const take = ({ scan, found }) => {
    const line = lines.find(({ productId }) => productId === found?.product.id);
    const { count, problem } = line ? countInto(line, found) : { problem: 'notSent' };
    const words = { code: scan.text, name: line?.productName, all: line?.qty };
    if (problem === 'notSent') {
      setStrayCodes(codes => [...new Set([...codes, scan.text])]);
      setLastScan(null);
    } else if (problem) {
      setLastScan({ tone: 'bad', text: t(`arrival.problems.${problem}`, words) });
    } else {
      const some = toArrival(line, count).qty;
      setLastScan({ tone: 'good', text: t('arrival.counted', { ...words, some }) });
    }
    haptics[problem ? 'miss' : 'hit']();
    return !problem;
  };

  const strays = strayCodes.length > 0 && {
    tone: 'bad',
    text: t('arrival.notSent', { codes: strayCodes.join(', ') }),
    action: { label: t('arrival.hide'), onPress: () => setStrayCodes([]) },
  };

  return {
    notices: [strays, lastScan].filter(Boolean),
    /** Called as the camera opens, so that a second box of what it saw last time counts. */
    forgetFrames,
    takeText: text => {
      const scan = readScan(text);
      return take({ scan, found: findCode(scan) });
    },
    takeFrame: codes => {
      filterFrame.current ??= createFrameFilter(findCode);
      filterFrame.current(codes, Date.now()).forEach(take);
    },
  };
};
