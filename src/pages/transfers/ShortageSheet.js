import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { addQty } from '../../../domain/quantity.js';
import { acceptanceSchema } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { useResumedDraft } from '../../parts/drafts/useResumedDraft.js';
import { ScannableField } from '../../parts/scanning/ScannableField.js';
import { SerialChoiceField } from '../../parts/serials/SerialChoiceField.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { useRefusalText } from '../../parts/wording/useRefusalText.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FormFields } from '../../widgets/form/FormFields.js';
import { SubmitGuard } from '../../widgets/form/SubmitGuard.js';
import { useDeclaredForm } from '../../widgets/form/useDeclaredForm.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { isTracked, noneOf, toArrival, unitsOf } from './arrivals.js';
import { useArrivalScanning } from './useArrivalScanning.js';

const arrivalOf = (line, values) => toArrival(line, values[line.productId]);

const shortagesOf = (lines, values) =>
  lines
    .map(line => ({ ...line, qty: addQty(line.qty, -arrivalOf(line, values).qty) }))
    .filter(({ qty }) => qty > 0);

const useCountForm = ({ lines, fromName }, { kept, formOptions }, onSubmit) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const refusalText = useRefusalText();
  const units = useShop(shop => lines.map(line => unitsOf(shop, line)), [lines]);

  const lineField = (line, index) => {
    const field = { name: line.productId, label: line.productName };
    if (isTracked(line)) return { ...field, component: SerialChoiceField, serials: units[index] };
    const qty = format.qty(line.qty, line.unit);
    return {
      ...field,
      type: 'quantity',
      unit: line.unit,
      suffix: format.unit(line.unit),
      allowZero: true,
      hint: t('transfers.wasSent', { qty }),
      validate: arrived => arrived > line.qty && t('transfers.moreThanSent', { qty }),
    };
  };

  const noteField = shortages => {
    const goods = shortages.map(each => `${each.productName} ${format.qty(each.qty, each.unit)}`);
    const required = goods.length > 0;
    const hint = required && t('shelves:arrival.goesBack', { fromName, goods: goods.join(', ') });
    return { name: 'note', label: t('transfers.shortageNote'), required, hint };
  };

  return useDeclaredForm({
    ...formOptions,
    fields: values => [...lines.map(lineField), noteField(shortagesOf(lines, values))],
    initialValues:
      kept.form ?? Object.fromEntries(lines.map(line => [line.productId, noneOf(line)])),
    schema: acceptanceSchema,
    toBody: values => ({ lines: lines.map(line => arrivalOf(line, values)), note: values.note }),
    onSubmit,
    describeError: refusalText,
  });
};

const OnOpening = ({ run }) => {
  useEffect(run, [run]);
  return null;
};

const ArrivalCount = ({ transfer, draft, onAccept, onDiscarded }) => {
  const { t } = useTranslation('shelves');
  const resumed = useResumedDraft(draft, onDiscarded);
  const form = useCountForm(transfer, resumed, onAccept);
  const { notices, takeText, takeFrame, forgetFrames } = useArrivalScanning(transfer.lines, form);

  /** Counts the code in the field, and says whether nothing was left uncounted. */
  const takeTyped = (text = '') => {
    form.change('code', '');
    return !text.trim() || takeText(text);
  };

  const { code } = form.values;
  const accept = () => takeTyped(code) && form.submit();

  const noticesOr = text =>
    (notices.length > 0 ? notices : [{ text }]).map((notice, index) => (
      <NoticeBanner key={index} {...notice} />
    ));

  const scanner = (
    <ScannableField
      autoFocus
      label={t('arrival.code')}
      value={code}
      submitBehavior="submit"
      onChange={text => form.change('code', text)}
      onSubmit={takeTyped}
      onCodes={takeFrame}
      extra={
        code ? (
          <GlyphButton icon="plus" label={t('arrival.count')} onPress={() => takeTyped(code)} />
        ) : null
      }
    >
      <OnOpening run={forgetFrames} />
      {noticesOr(t('stock:aimAtCode'))}
    </ScannableField>
  );

  const footer = (
    <>
      {form.failureText ? <NoticeBanner tone="bad" text={form.failureText} /> : null}
      <SubmitGuard>
        <ActionButton label={t('stock:transfers.accept')} busy={form.isSaving} onPress={accept} />
      </SubmitGuard>
    </>
  );

  return (
    <PageFrame scroll white footer={footer}>
      {resumed.renderBanners(resumed.discard)}
      {scanner}
      {noticesOr(t('arrival.howTo'))}
      {/* A scan that lands in the note ends with Enter, which must not accept the transfer. */}
      <FormFields form={{ ...form, submit: Keyboard.dismiss }} />
    </PageFrame>
  );
};

/** Counts what arrived into a `draft`, from nothing, by scanning or by hand. What did not needs a note. */
export const ShortageSheet = ({ transfer, draft, onAccept, onClose }) => {
  const { t } = useTranslation('stock');
  const [restarts, setRestarts] = useState(0);

  const accept = async body => {
    await onAccept(body);
    onClose();
  };

  return (
    <FullSheet title={t('transfers.shortage')} onClose={onClose}>
      <ArrivalCount
        key={restarts}
        transfer={transfer}
        draft={draft}
        onAccept={accept}
        onDiscarded={() => setRestarts(restarts + 1)}
      />
    </FullSheet>
  );
};
