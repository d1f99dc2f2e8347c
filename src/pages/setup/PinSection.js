import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PIN_LENGTH } from '../../../domain/schemas/approvals.js';
import { sendWrite } from '../../actions/commands.js';
import { useShop } from '../../hooks/useShop.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { selectEmployee } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { PinPad } from '../../widgets/PinPad.js';

/** These are what anyone would spend their few tries on. */
const isEasilyGuessed = pin =>
  new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);

const PinSheet = ({ hasPin, onClose }) => {
  const { t } = useTranslation('approvals');
  const attempt = useAttempt();
  const toast = useToast();
  const [{ first, problem }, setEntry] = useState({});

  const save = async pin => {
    if (!(await attempt(sendWrite('PUT', '/employees/me/pin', { pin })))) return;
    onClose();
    toast(pin ? t('pin.saved') : t('pin.removed'));
  };

  const take = pin => {
    if (first) return pin === first ? save(pin) : setEntry({ problem: t('pin.differs') });
    return setEntry(isEasilyGuessed(pin) ? { problem: t('pin.tooEasy') } : { first: pin });
  };

  const footer = (
    <>
      {problem && <NoticeBanner tone="bad" text={problem} />}
      <PinPad
        label={first ? t('pin.again') : t('pin.title')}
        length={PIN_LENGTH}
        submitLabel={first ? t('common:save') : t('pin.next')}
        onSubmit={take}
      />
    </>
  );

  return (
    <FullSheet scroll white title={t('pin.title')} footer={footer} onClose={onClose}>
      <AppText>{t('pin.choose', PIN_LENGTH)}</AppText>
      {hasPin && !first && (
        <ActionButton variant="danger" label={t('pin.remove')} onPress={() => save(null)} />
      )}
    </FullSheet>
  );
};

/** The PIN with which this owner allows things on a cashier's phone. */
export const PinSection = () => {
  const { t } = useTranslation('approvals');
  const ownerId = useSelector(selectEmployee)?.id;
  const hasPin = useShop(shop => Boolean(shop.get('employee', ownerId)?.hasPin), [ownerId]);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <DetailSection title={t('pin.title')}>
      <AppText size="small" tone="secondary">
        {t('pin.purpose')}
      </AppText>
      <ActionButton
        variant="outlined"
        icon="shield-key-outline"
        label={hasPin ? t('pin.change') : t('pin.set')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PinSheet hasPin={hasPin} onClose={() => setIsEditing(false)} />}
    </DetailSection>
  );
};
