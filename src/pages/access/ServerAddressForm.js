import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { joinUrlOf, serverAddressIn } from '../../../domain/joinAddress.js';
import { chooseServer } from '../../actions/session.js';
import { CameraPanel } from '../../parts/scanning/CameraPanel.js';
import { useCameraSwitch } from '../../parts/scanning/useCameraSwitch.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { selectServerUrl } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FormFields } from '../../widgets/form/FormFields.js';
import { useDeclaredForm } from '../../widgets/form/useDeclaredForm.js';

const WEB_ADDRESS = /^https?:\/\//i;

/** Takes the server's address from its QR code, or as it is typed, and connects to it. */
export const ServerAddressForm = ({ onConnected }) => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();
  const camera = useCameraSwitch();
  const [untrustedHost, setUntrustedHost] = useState(null);

  const connect = async values => {
    const address = serverAddressIn(values.address);
    setUntrustedHost(null);
    try {
      await dispatch(chooseServer(address));
    } catch (error) {
      if (error.details?.obstacle === 'untrusted') {
        setUntrustedHost(address.replace(WEB_ADDRESS, '').split('/')[0]);
      }
      throw Object.assign(error, { details: { ...error.details, field: 'address' } });
    }
    onConnected?.();
  };

  const form = useDeclaredForm({
    fields: [
      {
        name: 'address',
        type: 'code',
        label: t('serverAddress'),
        placeholder: '192.168.1.10:8080',
        inputMode: 'url',
        required: true,
      },
    ],
    initialValues: { address: useSelector(selectServerUrl) },
    describeError: useErrorText(),
    guardLeaving: false,
    onSubmit: connect,
  });

  const takeFrame = codes => {
    const code = codes.find(({ value }) => WEB_ADDRESS.test(value));
    if (!code) return;
    camera.close();
    form.change('address', serverAddressIn(code.value));
    form.submit();
  };

  return (
    <>
      {camera.isOpen && <CameraPanel onCodes={takeFrame} onClose={camera.close} />}
      {camera.canScan && !camera.isOpen && (
        <ActionButton icon="qrcode-scan" label={t('scanCode')} onPress={camera.open} />
      )}
      <FormFields form={form} />
      {untrustedHost && (
        <ActionButton
          variant="outlined"
          icon="certificate-outline"
          label={t('installCertificate')}
          onPress={() => Linking.openURL(joinUrlOf(`https://${untrustedHost}`))}
        />
      )}
      <ActionButton
        variant={camera.canScan ? 'outlined' : undefined}
        label={t('connect')}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
};
