import { useTranslation } from 'react-i18next';

import { readScan } from '../../../domain/codes.js';
import { imeiDoubt } from '../../../domain/imei.js';
import { useServices } from '../../hooks/useServices.js';
import { holdsCode, newCodeProblem, withNewCode } from './newSerials.js';
import { NewSerialsField } from './NewSerialsField.js';

/** The type of a field for serials, whose typed text must pass `refusalOf(scan, units)`. */
export const serialsType = refusalOf => {
  // A code that is typed counts without an Enter, or else stops the save with its refusal.
  const typedRefusal = ({ typed, units }) => {
    const scan = readScan(typed);
    return scan.serial && refusalOf(scan, units)?.text;
  };
  const unitsOf = entry => {
    const { serial } = readScan(entry.typed);
    return (serial ? withNewCode(entry, serial) : entry).units;
  };

  return { Field: NewSerialsField, isTyped: true, clean: unitsOf, problem: typedRefusal };
};

/**
 * The declaration of a form's field for new serials, less its name and label. It holds a
 * `serialEntry` and saves its units. `otherLines` are the same receipt's other `{ name, serials }`.
 * A unit that is on record is refused, unless it `mayBeKnown`.
 */
export const useNewSerialsField = (otherLines = [], mayBeKnown = () => false) => {
  const { t } = useTranslation('stock');
  const { shop } = useServices();

  const refusalOf = (scan, units) => {
    const code = scan.serial;
    const found = shop.findCode(scan);
    const isAllowed = found?.serial && mayBeKnown(found.serial);
    const problem = newCodeProblem(scan, units, isAllowed ? null : found);
    if (problem) return { problem, text: t(`serials.${problem}`, { code }) };
    const other = otherLines.find(({ serials }) => holdsCode(serials, code));
    return other && { text: t('forms:serials.onOtherLine', { code, name: other.name }) };
  };

  const doubtOf = code => {
    const doubt = imeiDoubt(code);
    return doubt && t(`forms:serials.doubt.${doubt}`, { code, digits: code.length });
  };

  const question = units => {
    const doubts = units.flat().map(doubtOf).filter(Boolean);
    return (
      doubts.length > 0 && {
        title: t('forms:serials.doubtQuestion'),
        text: doubts.join('\n'),
        confirmLabel: t('forms:serials.keep'),
        cancelLabel: t('forms:serials.correct'),
      }
    );
  };

  return { type: serialsType(refusalOf), question, refusalOf, doubtOf };
};
