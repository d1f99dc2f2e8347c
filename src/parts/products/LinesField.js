import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { DraftContext } from '../../hooks/useDraft.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { ProductChoiceSheet } from './ProductChoiceSheet.js';

const withLine = (lines, line) =>
  lines.some(({ productId }) => productId === line.productId)
    ? lines.map(other => (other.productId === line.productId ? line : other))
    : [...lines, line];

/**
 * The lines of a `DraftForm`, one a product, each with its `productId` and `name`. A line starts as
 * `lineFor(product)`, or as `lineForNew(searched)` where products can be added on the spot, and is
 * filled in `renderLineSheet({ line, onDone, onClose })`. `describe(line)` gives `{ value, note }`.
 */
export const LinesField = ({
  value: lines,
  onChange,
  error,
  warehouseId,
  lineFor,
  lineForNew,
  describe,
  renderLineSheet,
}) => {
  const { t } = useTranslation('stock');
  const confirm = useConfirm();
  const toast = useToast();
  const draft = useContext(DraftContext);
  const [isPicking, setIsPicking] = useState(false);
  const [openLine, setOpenLine] = useState(draft.get().line);

  const open = line => {
    setIsPicking(false);
    setOpenLine(line);
  };

  const pick = product =>
    product.service
      ? toast(t('errors:reasons.isService'), { tone: 'bad' })
      : open(lines.find(({ productId }) => productId === product.id) ?? lineFor(product));

  const close = () => {
    draft.update({ line: null });
    setOpenLine(null);
  };

  const keep = line => {
    onChange(withLine(lines, line));
    close();
  };

  const remove = async line => {
    const title = t('removeLine', { name: line.name });
    if (await confirm({ title, confirmLabel: t('common:delete') })) {
      onChange(lines.filter(other => other !== line));
    }
  };

  return (
    <>
      <FieldFrame label={t('goods')} required error={error}>
        {lines.map(line => (
          <View key={line.productId} style={styles.line}>
            <View style={styles.words}>
              <DetailLine label={line.name} {...describe(line)} onPress={() => open(line)} />
            </View>
            <GlyphButton
              icon="trash-can-outline"
              label={t('remove', { name: line.name })}
              onPress={() => remove(line)}
            />
          </View>
        ))}
        <ActionButton
          variant="outlined"
          icon="plus"
          label={t('addProduct')}
          onPress={() => setIsPicking(true)}
          style={styles.add}
        />
      </FieldFrame>
      {isPicking && (
        <ProductChoiceSheet
          warehouseId={warehouseId}
          onPick={pick}
          onCreate={lineForNew && (searched => open(lineForNew(searched)))}
          onClose={() => setIsPicking(false)}
        />
      )}
      {openLine && renderLineSheet({ line: openLine, onDone: keep, onClose: close })}
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
  },
  words: { flex: 1 },
  add: { marginTop: SPACE.sm },
});
