import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { version } from '../../../package.json';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { LanguageToggle } from '../../parts/wording/LanguageToggle.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { BrandMark } from './BrandMark.js';

/** The white card of every page before Home, with the language and version in the footer. */
export const EntryCard = ({ title, text, below, children }) => {
  const { t } = useTranslation('access');

  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <PageFrame scroll>
        <View style={styles.middle}>
          <DetailSection style={styles.card}>
            <View style={styles.masthead}>
              <BrandMark size={52} />
              <View style={styles.titles}>
                <AppText size="small" tone="accent">
                  {t('appName')}
                </AppText>
                <AppText role="heading" size="title" tone="heading" bold>
                  {title}
                </AppText>
              </View>
            </View>
            {text ? <AppText size="small">{text}</AppText> : null}
            {children}
          </DetailSection>
          {below}
        </View>
        <LanguageToggle />
        <AppText size="small" tone="secondary" align="center">
          {t('version', { version })}
        </AppText>
      </PageFrame>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTE.ground },
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs },
  card: { gap: SPACE.md, padding: 20 },
  masthead: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.xs },
  titles: { flex: 1 },
});
