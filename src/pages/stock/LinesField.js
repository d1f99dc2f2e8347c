import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FieldFrame } from '../../widgets/fields/FieldFrame.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';

/** `lines` with this one in place of its product's line, or after the others. */
export const withLine = (lines, line) =>
  lines.some(({ product }) => product.id === line.product.id)
    ? lines.map(other => (other.product.id === line.product.id ? line : other))
    : [...lines, line];

/** The lines of a receipt or transfer, one a product. `describe(line)` gives `{ value, note }`. */
export const LinesField = ({ value: lines, describe, error, onChange, onEdit, onAdd }) => {
  const { t } = useTranslation('stock');
  const confirm = useConfirm();

  const remove = async line => {
    const title = t('removeLine', { name: line.product.name });
    if (await confirm({ title, confirmLabel: t('common:delete') })) {
      onChange(lines.filter(other => other !== line));
    }
  };

  return (
    <FieldFrame label={t('goods')} required error={error}>
      {lines.map(line => (
        <View key={line.product.id} style={styles.line}>
          <View style={styles.words}>
            <DetailLine
              label={line.product.name}
              {...describe(line)}
              onPress={() => onEdit(line.product)}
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
        onPress={onAdd}
        style={styles.add}
      />
    </FieldFrame>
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
