import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { canChangeServer } from '../../device/serverAddress.js';
import { selectServerUrl } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { ServerAddressForm } from './ServerAddressForm.js';

/** A button that names the server, and asks for its new address. Nothing changes until one answers. */
export const ServerLink = buttonProps => {
  const { t } = useTranslation('access');
  const serverUrl = useSelector(selectServerUrl);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  if (!canChangeServer) return null;

  return (
    <>
      <ActionButton
        variant="text"
        icon="server-network"
        label={serverUrl}
        spokenLabel={buttonProps.label ?? t('changeServer')}
        onPress={() => setIsAsking(true)}
        {...buttonProps}
      />
      {isAsking && (
        <FullSheet scroll white title={t('changeServer')} onClose={close}>
          <AppText size="small">{t('movedIntro')}</AppText>
          <ServerAddressForm onConnected={close} />
        </FullSheet>
      )}
    </>
  );
};
