import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { sendWrite } from '../../actions/commands.js';
import { syncNow } from '../../actions/sync.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { RequestSummary } from '../../parts/approvals/RequestSummary.js';
import { useApprovalErrorText } from '../../parts/approvals/useApprovalErrorText.js';
import { useRequestsToAnswer } from '../../parts/approvals/useApprovals.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { useToast } from '../../widgets/overlay/useToast.js';

/** For the owner: what cashiers are waiting to hear about, the longest wait first. */
export const ApprovalRequests = () => {
  const { t } = useTranslation('approvals');
  const dispatch = useDispatch();
  const toast = useToast();
  const format = useFormat();
  const errorText = useApprovalErrorText();
  const waiting = useRequestsToAnswer();

  const answer = async ({ id, byName: name }, allow) => {
    try {
      await dispatch(sendWrite('POST', `/approvals/${id}/decision`, { allow }));
      toast(allow ? t('told.allowed', { name }) : t('told.refused', { name }));
    } catch (error) {
      toast(errorText(error), { tone: 'bad' });
      dispatch(syncNow());
    }
  };

  return waiting.map((approval, place) => (
    <DetailSection
      key={approval.id}
      title={t('asks', { name: approval.byName })}
      aside={<AppText tone="secondary">{format.time(approval.at)}</AppText>}
    >
      <RequestSummary approval={approval} />
      {/* A request that has just come, or moved, under the thumb has not been read. */}
      <DoubleTapGuard changedBy={place} style={styles.answers}>
        <ActionButton
          variant="danger"
          label={t('refuse')}
          onPress={() => answer(approval, false)}
          style={styles.answer}
        />
        <ActionButton
          label={t('allow')}
          onPress={() => answer(approval, true)}
          style={styles.answer}
        />
      </DoubleTapGuard>
    </DetailSection>
  ));
};

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  answer: { flexGrow: 1 },
});
