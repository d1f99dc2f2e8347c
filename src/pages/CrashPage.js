import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../globalStyles/palette.js';
import { StateMessage } from '../widgets/StateMessage.js';

/** Stands in for a screen that failed to draw. The store lives on, so the queue keeps sending. */
export const CrashPage = ({ resetErrorBoundary }) => {
  const { t } = useTranslation('errors');
  const retry = { label: t('common:retry'), onPress: () => resetErrorBoundary() };
  return (
    <View style={styles.page}>
      <StateMessage icon="alert-circle-outline" text={t('unexpected')} action={retry} />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: PALETTE.ground },
});
