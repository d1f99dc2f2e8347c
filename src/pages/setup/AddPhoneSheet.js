import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { joinUrlOf } from '../../../domain/joinAddress.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { selectServerUrl } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { QrCode } from '../../widgets/QrCode.js';
import { StateMessage } from '../../widgets/StateMessage.js';

const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/;
const EIGHT_BYTES = /.{1,24}/g;

const Invitation = ({ url, steps }) => {
  const { t } = useTranslation('access');

  return (
    <>
      <View style={styles.code}>
        <QrCode text={url} size={232} label={t('addPhone.code')} />
        <AppText selectable size="small" bold align="center">
          {url}
        </AppText>
      </View>
      <AppText size="small">{steps}</AppText>
    </>
  );
};

const LanInvitation = ({ urls, fingerprint, serverUrl }) => {
  const { t } = useTranslation('access');
  // The address by which this phone came is known to work.
  const [wanted, setWanted] = useState(serverUrl);
  const chosen = urls.includes(wanted) ? wanted : urls[0];
  if (!chosen) return <StateMessage icon="wifi-off" text={t('addPhone.noNetwork')} />;

  return (
    <>
      <Invitation url={joinUrlOf(chosen)} steps={t('addPhone.lanSteps')} />
      {urls.length > 1 && (
        <ChoiceChips
          label={t('serverAddress')}
          options={urls.map(url => ({ value: url, label: url.replace('https://', '') }))}
          value={chosen}
          onChange={setWanted}
        />
      )}
      <DetailSection title={t('addPhone.fingerprint')}>
        <AppText selectable size="small">
          {fingerprint.match(EIGHT_BYTES).join('\n')}
        </AppText>
      </DetailSection>
    </>
  );
};

const ServerInvitation = () => {
  const { t } = useTranslation('access');
  const errorText = useErrorText();
  const serverUrl = useSelector(selectServerUrl);
  const { data, error, reload } = useQuery('/status');

  if (!data && error) {
    const retry = { label: t('common:retry'), onPress: reload };
    return <StateMessage icon="alert-circle-outline" text={errorText(error)} action={retry} />;
  }
  if (!data) return <BusyIndicator fill />;
  if (data.lan) return <LanInvitation {...data.lan} serverUrl={serverUrl} />;
  if (!LOOPBACK.test(serverUrl)) return <Invitation url={serverUrl} steps={t('addPhone.steps')} />;
  return (
    <StateMessage icon="wifi-off" text={t('addPhone.localOnly')} hint={t('addPhone.useLan')} />
  );
};

/** The QR code that brings another phone to this server. */
export const AddPhoneSheet = ({ onClose }) => {
  const { t } = useTranslation('access');

  return (
    <FullSheet scroll title={t('addPhone.title')} onClose={onClose}>
      <ServerInvitation />
    </FullSheet>
  );
};

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
