import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { ProductChoiceSheet } from './ProductChoiceSheet.js';
import { ProductForm } from './ProductForm.js';

const withLine = (lines, line) =>
  lines.some(({ product }) => product.id === line.product.id)
    ? lines.map(other => (other.product.id === line.product.id ? line : other))
    : [...lines, line];

/**
 * The lines of a receipt or transfer, one a product. A product is picked, or added on the spot if
 * `canCreate`, and its line is filled in `renderLineSheet({ product, line, onDone, onClose })`.
 * `describe(line)` gives `{ value, note }`.
 */
export const LinesField = ({
  value: lines,
  onChange,
  error,
  warehouseId,
  canCreate,
  describe,
  renderLineSheet,
}) => {
  const { t } = useTranslation('stock');
  const confirm = useConfirm();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  const fill = product => setStep({ name: 'fill', product });

  const keep = line => {
    onChange(withLine(lines, line));
    close();
  };

  const remove = async line => {
    const title = t('removeLine', { name: line.product.name });
    if (await confirm({ title, confirmLabel: t('common:delete') })) {
      onChange(lines.filter(other => other !== line));
    }
  };

  const createButton = canCreate && (
    <ActionButton
      variant="outlined"
      icon="plus"
      label={t('newProduct')}
      onPress={() => setStep({ name: 'create' })}
    />
  );

  return (
    <>
      <FieldFrame label={t('goods')} required error={error}>
        {lines.map(line => (
          <View key={line.product.id} style={styles.line}>
            <View style={styles.words}>
              <DetailLine
                label={line.product.name}
                {...describe(line)}
                onPress={() => fill(line.product)}
              />
            </View>
            <GlyphButton
              icon="trash-can-outline"
              label={t('remove', { name: line.product.name })}
              onPress={() => remove(line)}
            />
          </View>
        ))}
        <ActionButton
          variant="outlined"
          icon="plus"
          label={t('addProduct')}
          onPress={() => setStep({ name: 'pick' })}
          style={styles.add}
        />
      </FieldFrame>
      {step?.name === 'pick' && (
        <ProductChoiceSheet
          warehouseId={warehouseId}
          onPick={fill}
          onClose={close}
          footer={createButton}
        />
      )}
      {step?.name === 'create' && (
        <FullSheet title={t('newProduct')} onClose={close}>
          <ProductForm onSaved={fill} />
        </FullSheet>
      )}
      {step?.name === 'fill' &&
        renderLineSheet({
          product: step.product,
          line: lines.find(line => line.product.id === step.product.id),
          onDone: keep,
          onClose: close,
        })}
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
