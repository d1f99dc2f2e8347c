import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { TextField } from '../../widgets/fields/TextField.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { CameraPanel } from '../parts/CameraPanel.js';
import { useCameraSwitch } from '../parts/useCameraSwitch.js';

/**
 * An input for codes, with a camera that opens above it and calls `onCodes(codes, closeCamera)` for
 * each frame. `extra` stands beside the camera's button.
 */
export const ScannableField = ({ onCodes, extra, ...fieldProps }) => {
  const { t } = useTranslation('stock');
  const camera = useCameraSwitch();

  const buttons = (
    <>
      {extra}
      {camera.canScan && !camera.isOpen && (
        <GlyphButton icon="barcode-scan" label={t('scan')} onPress={camera.open} />
      )}
    </>
  );

  return (
    <View style={styles.field}>
      {camera.isOpen && (
        <CameraPanel onCodes={codes => onCodes(codes, camera.close)} onClose={camera.close} />
      )}
      <TextField autoCapitalize="none" autoCorrect={false} trailing={buttons} {...fieldProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
});
