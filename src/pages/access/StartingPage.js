import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { startApp } from '../../actions/session.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { selectStartError } from '../../selectors/session.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { BrandMark } from './BrandMark.js';

/** Shown while the phone's stored data is read. */
export const StartingPage = () => {
  const { t } = useTranslation('access');
  const dispatch = useDispatch();

  if (useSelector(selectStartError)) {
    const retry = { label: t('common:retry'), onPress: () => dispatch(startApp()) };
    return <StateMessage icon="database-alert-outline" text={t('startFailed')} action={retry} />;
  }

  return (
    <View style={styles.page}>
      <BrandMark size={88} />
      <BusyIndicator />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl },
});
