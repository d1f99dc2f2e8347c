import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readScan } from '../../../domain/codes.js';
import { haptics } from '../../device/haptics.js';
import { useShop } from '../../hooks/useShop.js';
import { SwitchField } from '../../widgets/fields/SwitchField.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { newCodeProblem, unitScans, withNewCode } from './newSerials.js';
import { NewUnitRows } from './NewUnitRows.js';
import { ScannableField } from './ScannableField.js';

/** Codes of new units, scanned or typed. Its value is a list of units, each a list of its codes. */
export const NewSerialsField = ({ value: units, onChange, error, ...fieldProps }) => {
  const { t } = useTranslation('stock');
  const findCode = useShop(shop => scan => shop.findCode(scan), []);
  const [text, setText] = useState('');
  const [inPairs, setInPairs] = useState(units.some(codes => codes.length > 1));
  const [refusal, setRefusal] = useState(null);

  /** Adds what it can of `scans`, and says whether it added any. */
  const take = (scans, silentProblems = []) => {
    let taken = units;
    for (const scan of scans) {
      const problem = newCodeProblem(scan, taken, findCode(scan));
      if (!problem) taken = withNewCode(taken, scan.serial, inPairs);
      if (silentProblems.includes(problem)) continue;
      setRefusal(problem && t(`serials.${problem}`, { code: scan.serial }));
    }
    if (taken !== units) onChange(taken);
    return taken !== units;
  };

  const takeTyped = () => {
    const scan = readScan(text);
    if (scan.serial) take([scan]);
    // The refusal names the code, and a keyboard scanner's next code must start on an empty line.
    setText('');
  };

  const takeFrame = codes => {
    if (take(unitScans(codes, inPairs), ['repeated', 'isBarcode'])) haptics.hit();
  };

  const remove = unit => {
    setRefusal(null);
    onChange(units.filter(other => other !== unit));
  };

  const awaitsSecond = inPairs && units.at(-1)?.length === 1;

  const entered = (
    <View>
      <SwitchField label={t('serials.inPairs')} value={inPairs} onChange={setInPairs} />
      <NewUnitRows units={units} onRemove={remove} />
    </View>
  );

  return (
    <View>
      <ScannableField
        {...fieldProps}
        value={text}
        placeholder={awaitsSecond ? t('serials.secondImei') : t('serials.code')}
        error={[refusal, error].filter(Boolean).join('\n')}
        submitBehavior="submit"
        onChange={setText}
        onSubmit={takeTyped}
        onCodes={takeFrame}
        extra={
          text ? <GlyphButton icon="plus" label={t('serials.add')} onPress={takeTyped} /> : null
        }
      >
        <NoticeBanner
          tone={refusal ? 'bad' : 'plain'}
          text={refusal ?? fieldProps.hint ?? t('aimAtCode')}
        />
        {entered}
      </ScannableField>
      {entered}
    </View>
  );
};
