import { useTranslation } from 'react-i18next';

import { readScan, serialKey } from '../../../domain/codes.js';
import { hasImeiForm } from '../../../domain/imei.js';
import { codeCorrectionSchema } from '../../../domain/schemas/stock.js';
import { useServices } from '../../hooks/useServices.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { ScannableField } from '../../parts/scanning/ScannableField.js';
import { newCodeProblem, unitScans } from '../../parts/serials/newSerials.js';
import { useNewSerialsField } from '../../parts/serials/useNewSerialsField.js';
import { useRefusalText } from '../../parts/wording/useRefusalText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useToast } from '../../widgets/overlay/useToast.js';

// A field for each code, and always one for a second IMEI that was never entered.
const FEWEST_FIELDS = 2;

const CodeField = ({ otherCodes, onChange, ...fieldProps }) => {
  const { t } = useTranslation('stock');

  const takeFrame = (frame, closeCamera) => {
    const taken = otherCodes.map(serialKey);
    const codes = unitScans(frame)
      .map(({ serial }) => serial)
      .filter(code => !taken.includes(serialKey(code)));
    if (codes.length === 0) return;
    onChange(codes.find(hasImeiForm) ?? codes[0]);
    closeCamera();
  };

  return (
    <ScannableField {...fieldProps} onChange={onChange} onCodes={takeFrame}>
      <NoticeBanner text={t('aimAtCode')} />
    </ScannableField>
  );
};

const CODE_TYPE = { Field: CodeField, isTyped: true, clean: text => readScan(text ?? '').serial };

/** The owner's correction of a unit's codes, whether it is on the shelf, on its way or sold. */
export const CodeCorrectionSheet = ({ serial, onClose }) => {
  const { t } = useTranslation('shelves');
  const { shop } = useServices();
  const toast = useToast();
  const write = useWrite();
  const refusalText = useRefusalText();
  const { question: questionImeis } = useNewSerialsField();
  const length = Math.max(serial.codes.length, FEWEST_FIELDS);
  const names = Array.from({ length }, (_, index) => `code${index}`);
  const codesIn = (values, fieldNames) => fieldNames.map(name => values[name]).filter(Boolean);

  const problemOf = (code, earlierCodes) => {
    const scan = readScan(code);
    const found = shop.findCode(scan);
    const isOwn = found?.serial?.id === serial.id;
    const problem = newCodeProblem(scan, [earlierCodes], isOwn ? null : found);
    return problem && t(`stock:serials.${problem}`, { code });
  };

  const fields = values => [
    ...names.map((name, index) => ({
      name,
      type: CODE_TYPE,
      label: index === 1 ? t('stock:serials.secondImei') : t('stock:serials.code'),
      required: index === 0,
      otherCodes: codesIn(
        values,
        names.filter(other => other !== name)
      ),
      validate: (code, cleaned) => problemOf(code, codesIn(cleaned, names.slice(0, index))),
      question: code => !serial.codes.includes(code) && questionImeis([[code]]),
    })),
    { name: 'note', label: t('common:note') },
  ];

  const save = async body => {
    await write('PATCH', `/serials/${serial.id}`, body);
    toast(t('common:saved'));
    onClose();
  };

  return (
    <FullSheet title={t('correction.title')} onClose={onClose}>
      <ShopForm
        above={<NoticeBanner text={t('correction.leavesTrace')} />}
        fields={fields}
        initialValues={Object.fromEntries(names.map((name, index) => [name, serial.codes[index]]))}
        schema={codeCorrectionSchema}
        toBody={values => ({ codes: codesIn(values, names), note: values.note })}
        onSubmit={save}
        describeError={refusalText}
      />
    </FullSheet>
  );
};
