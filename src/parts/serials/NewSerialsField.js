import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readScan } from '../../../domain/codes.js';
import { haptics } from '../../device/haptics.js';
import { SwitchField } from '../../widgets/fields/SwitchField.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { ScannableField } from '../scanning/ScannableField.js';
import { unitScans, withNewCode } from './newSerials.js';
import { NewUnitRows } from './NewUnitRows.js';

// The camera sees the same box in frame after frame, with its barcode beside its serials.
const EXPECTED_IN_A_FRAME = ['repeated', 'isBarcode'];

/** Codes of new units, scanned or typed. `useNewSerialsField` declares it in a form. */
export const NewSerialsField = ({ value, onChange, error, refusalOf, doubtOf, ...fieldProps }) => {
  const { t } = useTranslation('stock');
  const { units, inPairs, typed } = value;
  // It outlasts the codes that follow, as someone who is scanning does not look up after each.
  const [refusal, setRefusal] = useState(null);
  const set = changes => onChange(entry => ({ ...entry, ...changes }));

  /** Adds a scan to the latest entry, and says whether it could. */
  const take = (scan, silentProblems = []) => {
    let refused;
    onChange(entry => {
      refused = refusalOf(scan, entry.units);
      return refused ? entry : withNewCode(entry, scan.serial);
    });
    if (refused && !silentProblems.includes(refused.problem)) setRefusal(refused.text);
    return !refused;
  };

  const takeText = text => {
    // The refusal names the code, and a keyboard scanner's next code must start on an empty line.
    set({ typed: '' });
    const scan = readScan(text);
    if (scan.serial) take(scan);
  };

  const takeFrame = codes => {
    const taken = unitScans(codes, inPairs).filter(scan => take(scan, EXPECTED_IN_A_FRAME));
    if (taken.length > 0) haptics.hit();
  };

  const remove = unit => {
    setRefusal(null);
    onChange(entry => ({ ...entry, units: entry.units.filter(other => other !== unit) }));
  };

  const awaitsSecond = inPairs && units.at(-1)?.length === 1;

  // Above the input, as the keyboard or the button often hides what is under it.
  const alarm = (typed && error) || refusal;
  const alarmBanner = alarm ? <NoticeBanner tone="bad" text={alarm} /> : null;

  const entered = (
    <View>
      <SwitchField
        label={t('serials.inPairs')}
        value={inPairs}
        onChange={isOn => set({ inPairs: isOn })}
      />
      <NewUnitRows units={units} doubtOf={doubtOf} onRemove={remove} />
    </View>
  );

  const addButton = (
    <GlyphButton icon="plus" label={t('serials.add')} onPress={() => takeText(typed)} />
  );

  return (
    <View>
      {alarmBanner}
      <ScannableField
        {...fieldProps}
        value={typed}
        onChange={text => set({ typed: text })}
        onSubmit={takeText}
        placeholder={awaitsSecond ? t('serials.secondImei') : t('serials.code')}
        error={typed ? undefined : error}
        submitBehavior="submit"
        onCodes={takeFrame}
        extra={typed ? addButton : null}
      >
        {alarmBanner}
        <NoticeBanner text={fieldProps.hint ?? t('aimAtCode')} />
        {entered}
      </ScannableField>
      {entered}
    </View>
  );
};
