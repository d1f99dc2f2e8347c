import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { changeServer } from '../../actions/session.js';
import { defaultServerUrl } from '../../device/serverAddress.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { selectServerUrl } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';

/** Names the server and leads back to choosing one. A browser has only the server it came from. */
export const ServerLink = () => {
  const { t } = useTranslation('access');
  const attempt = useAttempt();
  const serverUrl = useSelector(selectServerUrl);
  if (defaultServerUrl) return null;

  return (
    <ActionButton
      variant="text"
      icon="server-network"
      label={serverUrl}
      spokenLabel={t('changeServer')}
      onPress={() => attempt(changeServer())}
    />
  );
};
