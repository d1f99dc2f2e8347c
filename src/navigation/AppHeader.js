import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_BAR_HEIGHT, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { SyncIndicator } from '../pages/sync/SyncIndicator.js';
import { AppText } from '../widgets/AppText.js';
import { GlyphButton } from '../widgets/GlyphButton.js';

/** Back and the title on the left, the sync state on the right. */
export const AppHeader = ({ navigation, options, back }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {back && <GlyphButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />}
        <AppText
          role="heading"
          size="heading"
          tone="heading"
          bold
          numberOfLines={2}
          style={[styles.title, !back && styles.firstInBar]}
        >
          {options.headerTitle ?? options.title}
        </AppText>
        <SyncIndicator />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: PALETTE.hairline, backgroundColor: PALETTE.white },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_BAR_HEIGHT,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1 },
  firstInBar: { paddingLeft: SPACE.md },
});
