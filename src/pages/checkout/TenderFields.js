import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '../../../domain/format.js';
import { MAX_TENDERS } from '../../../domain/limits.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { quickAmounts } from '../../till/paymentPlan.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { AmountField } from '../../widgets/fields/AmountField.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useFormat } from '../parts/useFormat.js';
import { AccountChips } from './AccountChips.js';

const Tender = ({ tender, title, accounts, isCash, onChange, onRemove }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { account, typed, amount, due } = tender;
  const { currency } = account;
  const setAmount = (value, problem) => onChange({ accountId: account.id, amount: value }, problem);
  const setAccount = next =>
    onChange({ accountId: next.id, amount: next.currency === currency ? typed : null });

  const accountChips = (
    <AccountChips
      label={t('common:account')}
      accounts={accounts}
      account={account}
      onChange={setAccount}
    />
  );

  return (
    <DetailSection
      title={title}
      aside={
        onRemove && (
          <GlyphButton
            icon="close"
            label={t('cart.remove', { name: title })}
            color={PALETTE.secondary}
            onPress={onRemove}
          />
        )
      }
    >
      {isCash && accountChips}
      <AmountField
        // Choosing an account lifts the block on unreadable text, so the text goes with it.
        key={account.id}
        label={isCash ? t('pay.handedOver') : t('pay.paidNow')}
        currency={currency}
        value={typed}
        placeholder={formatAmount(amount, currency)}
        onChange={setAmount}
      />
      {!isCash && accountChips}
      {isCash && (
        <View style={styles.quickAmounts}>
          {quickAmounts(due, currency).map(quick => (
            <ChoiceChip
              key={quick}
              label={
                currency === 'USD' ? format.money(quick, currency) : formatAmount(quick, currency)
              }
              chosen={quick === typed}
              onPress={() => setAmount(quick === typed ? null : quick)}
            />
          ))}
        </View>
      )}
    </DetailSection>
  );
};

/** What is handed over, into one account or several, and the account that gives the change. */
export const TenderFields = ({ plan: { tenders, change }, accounts, isCash, onEdit }) => {
  const { t } = useTranslation('sale');
  const drafts = tenders.map(({ account, typed }) => ({ accountId: account.id, amount: typed }));
  const isSplit = tenders.length > 1;
  const unused = accounts.filter(({ id }) => !drafts.some(draft => draft.accountId === id));
  const next = unused.find(account => account.currency === 'UZS') ?? unused[0];

  const isChangeObvious =
    !isSplit && change?.account.id === drafts[0]?.accountId && change?.account.currency === 'UZS';

  const replace = (index, draft, problem) =>
    onEdit(
      { tenders: drafts.map((other, at) => (at === index ? draft : other)) },
      { field: index, problem }
    );

  return (
    <>
      {tenders.map((tender, index) => (
        <Tender
          // Adding or removing a row starts every field afresh from its stored amount.
          key={`${index} of ${tenders.length}`}
          tender={tender}
          title={isSplit ? t('pay.part', { number: index + 1 }) : undefined}
          accounts={accounts}
          isCash={isCash}
          onChange={(draft, problem) => replace(index, draft, problem)}
          onRemove={isSplit && (() => onEdit({ tenders: drafts.filter((_, at) => at !== index) }))}
        />
      ))}
      {change && !isChangeObvious && (
        <DetailSection title={t('pay.changeFrom')}>
          <AccountChips
            label={t('pay.changeFrom')}
            accounts={accounts}
            account={change.account}
            onChange={({ id }) => onEdit({ changeAccountId: id })}
          />
        </DetailSection>
      )}
      {next && tenders.length < MAX_TENDERS && (
        <ActionButton
          variant="outlined"
          icon="call-split"
          label={t('pay.split')}
          onPress={() => onEdit({ tenders: [...drafts, { accountId: next.id, amount: null }] })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  quickAmounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
