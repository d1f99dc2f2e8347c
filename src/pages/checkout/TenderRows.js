import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '../../../domain/format.js';
import { MAX_TENDERS } from '../../../domain/limits.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useWayWords } from '../../parts/accounts/useWayWords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { quickAmounts, withTenderFor } from '../../till/paymentPlan.js';
import { AppText } from '../../widgets/AppText.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { AmountField } from '../../widgets/fields/AmountField.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useProblemReset } from './useProblemReset.js';

const TenderRow = ({ tender: { way, amount }, onRemove, onProblem, ...fieldProps }) => {
  const { t } = useTranslation('sale');
  const { name } = useWayWords()(way);
  useProblemReset(way.id, onProblem);

  return (
    <View style={styles.row}>
      <AmountField
        label={way.isOwnDrawer ? `${name} · ${way.account.name}` : name}
        aria-label={name}
        currency={way.currency}
        value={amount}
        placeholder="0"
        style={styles.field}
        {...fieldProps}
      />
      {onRemove && (
        <View style={styles.remove}>
          <GlyphButton
            icon="close"
            label={t('cart.remove', { name })}
            color={PALETTE.secondary}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
};

const QuickAmounts = ({ tender: { way, amount }, due, onPick }) => {
  const format = useFormat();
  const { currency } = way;

  return (
    <View style={styles.chips}>
      {quickAmounts(due, currency).map(quick => (
        <ChoiceChip
          key={quick}
          label={currency === 'USD' ? format.money(quick, currency) : formatAmount(quick, currency)}
          chosen={quick === amount}
          onPress={() => onPick(quick === amount ? null : quick)}
        />
      ))}
    </View>
  );
};

/**
 * What the buyer hands over: a short row for each tender, with cash offered first, and a chip for
 * each other way. `onChange(tenders)` gets them all, and `onProblem(wayId, text)` an unreadable one.
 * With `dueBy(way)`, the last row of notes also offers round amounts. `children` are more chips.
 */
export const TenderRows = ({
  title,
  ways,
  tenders,
  dueBy,
  onChange,
  onProblem,
  onEnter,
  children,
}) => {
  const wordsOf = useWayWords();
  const [addedWayId, setAddedWayId] = useState(null);
  const [removals, setRemovals] = useState(0);
  const cash = ways.find(way => way.isOwnDrawer);
  const rows = tenders.length === 0 && cash ? [{ way: cash, amount: null }] : tenders;
  const unused = ways.filter(way => !rows.some(row => row.way === way));
  const notes = dueBy && rows.findLast(({ way }) => way.isOwnDrawer);

  const keep = kept => onChange(kept.map(({ way, amount }) => ({ wayId: way.id, amount })));
  const setAmount = (tender, amount, problem) => {
    onProblem(tender.way.id, problem);
    keep(rows.map(row => (row === tender ? { ...row, amount } : row)));
  };
  const add = way => {
    setAddedWayId(way.id);
    keep(withTenderFor(way, tenders));
  };
  const remove = tender => {
    setRemovals(removals + 1);
    keep(rows.filter(row => row !== tender));
  };

  return (
    <DoubleTapGuard changedBy={removals}>
      <AppText role="heading" tone="heading" bold>
        {title}
      </AppText>
      {rows.map(tender => (
        <TenderRow
          key={tender.way.id}
          tender={tender}
          autoFocus={tender.way.id === addedWayId}
          onChange={(amount, problem) => setAmount(tender, amount, problem)}
          onSubmit={text => onEnter(text, tender.way, amount => setAmount(tender, amount))}
          onProblem={onProblem}
          onRemove={(rows.length > 1 || tender.way !== cash) && (() => remove(tender))}
        />
      ))}
      {notes && (
        <QuickAmounts
          tender={notes}
          due={dueBy(notes.way)}
          onPick={amount => setAmount(notes, amount)}
        />
      )}
      {rows.length < MAX_TENDERS && (
        <View style={styles.chips}>
          {unused.map(way => (
            <ChoiceChip key={way.id} label={`+ ${wordsOf(way).name}`} onPress={() => add(way)} />
          ))}
          {children}
        </View>
      )}
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  remove: { marginTop: SPACE.lg, marginRight: -SPACE.md },
  field: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
