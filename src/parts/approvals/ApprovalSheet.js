import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { PIN_LENGTH } from '../../../domain/schemas/approvals.js';
import { sendWrite } from '../../actions/commands.js';
import { syncNow } from '../../actions/sync.js';
import { useShop } from '../../hooks/useShop.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PinPad } from '../../widgets/PinPad.js';
import { useSingleFlight } from '../../widgets/useSingleFlight.js';
import { ApprovalBanner } from './ApprovalBanner.js';
import { RequestSummary } from './RequestSummary.js';
import { useApprovalErrorText } from './useApprovalErrorText.js';
import { useOwnApproval } from './useApprovals.js';

// A buyer stands at the counter, so the answer is looked for more often than other news.
const LOOK_EVERY_MS = 2000;

/**
 * Asks the owner to allow a `command` with this `body`, and waits for their PIN or their own phone.
 * Then it calls `onAllowed(approvalId)`. `meanwhile` is a button's `{ label, onPress }` for the wait.
 */
export const ApprovalSheet = ({ command, body, meanwhile, onAllowed, onClose }) => {
  const { t } = useTranslation('approvals');
  const dispatch = useDispatch();
  const errorText = useApprovalErrorText();
  const approval = useOwnApproval(command, body);
  const hasPin = useShop(shop => shop.all('employee').some(each => each.active && each.hasPin), []);
  const [failure, setFailure] = useState(null);
  const { id, state } = approval ?? {};

  const send = (path, content) => {
    setFailure(null);
    return dispatch(sendWrite('POST', path, content)).catch(setFailure);
  };
  const [ask, isAsking] = useSingleFlight(() => send('/approvals', { command, body }));

  const askUnlessAsked = useEffectEvent(() => (!state || state === 'lapsed') && ask());
  useEffect(() => {
    Keyboard.dismiss();
    askUnlessAsked();
  }, []);

  const proceed = useEffectEvent(onAllowed);
  useEffect(() => {
    if (state === 'allowed') proceed(id);
    if (state !== 'waiting') return undefined;
    const timer = setInterval(() => dispatch(syncNow()), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [state, id, dispatch]);

  const isWaiting = state === 'waiting';
  const footer = (
    <>
      {failure && <NoticeBanner tone="bad" text={errorText(failure)} />}
      {isWaiting && hasPin && failure?.code !== 'pin_locked' && (
        <PinPad
          label={t('pin.here')}
          length={PIN_LENGTH}
          submitLabel={t('allow')}
          onSubmit={pin => send(`/approvals/${id}/pin`, { pin })}
        />
      )}
      {isWaiting && !hasPin && (
        <AppText size="small" tone="secondary">
          {t('errors.no_pin')}
        </AppText>
      )}
      {!isWaiting && (
        <ActionButton label={t('ask')} busy={isAsking || state === 'allowed'} onPress={ask} />
      )}
    </>
  );

  return (
    <FullSheet scroll white title={t('title')} footer={footer} onClose={onClose}>
      <ApprovalBanner approval={approval} action={state !== 'refused' && meanwhile} />
      {approval && <RequestSummary approval={approval} isBeforeBuyer />}
    </FullSheet>
  );
};
