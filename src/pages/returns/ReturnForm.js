import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWayWords } from '../../parts/accounts/useWayWords.js';
import { ApprovalSheet } from '../../parts/approvals/ApprovalSheet.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { TextField } from '../../widgets/fields/TextField.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { ReturnLine } from './ReturnLine.js';
import { REASONS, useReturnDraft } from './useReturnDraft.js';
import { useReturnSaving } from './useReturnSaving.js';

const MAX_REASON_LENGTH = 300;

const ChipsField = ({ label, required, ...chipProps }) => (
  <FieldFrame label={label} required={required}>
    <ChoiceChips label={label} {...chipProps} />
  </FieldFrame>
);

/** What a planned return takes off the debt, and what it hands back from where. */
const Outcome = ({ record: { offDebt, contractId, paidOut, owedBack } }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();

  return (
    <>
      {offDebt > 0 && (
        <DetailLine
          label={contractId ? t('offContract') : t('offDebt')}
          value={format.money(offDebt)}
        />
      )}
      <DetailLine
        strong
        label={t('handBack')}
        value={format.money(paidOut?.amount ?? owedBack, paidOut?.currency)}
        note={paidOut && t('fromAccount', { name: paidOut.accountName })}
      />
    </>
  );
};

/** The reason, the lines of a sale to tick, and the money. It ends in a return, or in an exchange's cart. */
export const ReturnForm = ({ sale, ...start }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const wordsOf = useWayWords();
  const errorText = useErrorText();
  const { draft, plan, change, pick } = useReturnDraft(sale, start);
  const saving = useReturnSaving(sale, plan, { hasTypedText: Boolean(draft.typedReason) });
  const [wasTried, setWasTried] = useState(false);
  const commitTyping = useRef(null);
  const isPaidOut = plan.record?.offDebt < plan.record?.totalUzs;

  const missing =
    (draft.lines.length === 0 && t('tickSomething')) ||
    (draft.picks.some(each => each?.refused) && t('mendQuantity')) ||
    (!draft.reason && t('chooseReason')) ||
    (isPaidOut && !draft.accountId && t('chooseAccount'));
  const refusal = plan.problem ?? saving.refusal;
  const problem = refusal ? errorText(refusal) : wasTried && missing;

  // A quantity that is still being typed is shown in the figures first, and saved by the next tap.
  const ifReady = save => () => {
    const commit = commitTyping.current;
    commitTyping.current = null;
    if (commit) return commit();
    setWasTried(true);
    return missing || plan.problem ? undefined : save();
  };

  const footer = (
    <>
      {problem ? <NoticeBanner tone="bad" text={problem} /> : null}
      {plan.record && <Outcome record={plan.record} />}
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label={t('exchange.start')}
          onPress={ifReady(saving.exchange)}
        />
        <ActionButton label={t('takeBack')} onPress={ifReady(saving.takeBack)} />
      </ButtonRow>
    </>
  );

  return (
    <PageFrame scroll footer={footer}>
      <ChipsField
        required
        label={t('reason')}
        options={REASONS.map(value => ({ value, label: t(`reasons.${value}`) }))}
        value={draft.reasonKey}
        onChange={reasonKey => change({ reasonKey })}
      />
      {draft.reasonKey === 'other' && (
        <TextField
          autoFocus
          required
          label={t('typedReason')}
          maxLength={MAX_REASON_LENGTH}
          value={draft.typedReason}
          onChange={typedReason => change({ typedReason })}
        />
      )}
      <DetailSection
        title={[
          sale.number ? `№\u00a0${sale.number}` : sale.reference,
          format.date(sale.at),
          sale.customerName,
        ]
          .filter(Boolean)
          .join(' · ')}
      >
        {draft.picks.map((own, index) => (
          <ReturnLine
            key={index}
            sale={sale}
            index={index}
            pick={own}
            onPick={fields => {
              commitTyping.current = null;
              pick(index, fields);
            }}
            onTyping={commit => (commitTyping.current = commit)}
          />
        ))}
      </DetailSection>
      {isPaidOut && (
        <ChipsField
          label={t('handBackFrom')}
          options={draft.ways.map(way => ({
            value: way.account.id,
            label: wordsOf(way).name,
            icon: wordsOf(way).icon,
          }))}
          value={draft.accountId}
          onChange={accountId => change({ accountId })}
        />
      )}
      {draft.warehouses.length > 1 && (
        <ChipsField
          label={t('handedInAt')}
          options={draft.warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={draft.warehouseId}
          onChange={warehouseId => change({ warehouseId })}
        />
      )}
      {saving.question && <ApprovalSheet {...saving.question} />}
    </PageFrame>
  );
};
