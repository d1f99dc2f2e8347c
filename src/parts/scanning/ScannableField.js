import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { TextField } from '../../widgets/fields/TextField.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { CameraPanel } from './CameraPanel.js';
import { useCameraSwitch } from './useCameraSwitch.js';

/**
 * An input for codes, whose camera opens in a sheet above `children` and calls
 * `onCodes(codes, closeCamera)` for each frame. `extra` stands beside the camera's button.
 */
export const ScannableField = ({ onCodes, extra, scanLabel, children, ...fieldProps }) => {
  const { t } = useTranslation('stock');
  const { canScan, isOpen, open, close } = useCameraSwitch();

  const buttons = (
    <>
      {extra}
      {canScan && <GlyphButton icon="barcode-scan" label={scanLabel ?? t('scan')} onPress={open} />}
    </>
  );

  return (
    <>
      <TextField autoCapitalize="none" autoCorrect={false} trailing={buttons} {...fieldProps} />
      {isOpen && (
        <FullSheet
          scroll
          white
          title={fieldProps.label}
          onClose={close}
          header={<CameraPanel onCodes={codes => onCodes(codes, close)} onClose={close} />}
          footer={<ActionButton label={t('done')} onPress={close} />}
        >
          {children}
        </FullSheet>
      )}
    </>
  );
};
