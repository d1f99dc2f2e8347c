import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { TONES } from '../../globalStyles/palette.js';
import { useScreens } from '../../hooks/useScreens.js';
import { missDismissed } from '../../reducers/cart.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useCartActions } from './useCartActions.js';
import { useMissText } from './useTillErrorText.js';

const MissNotice = ({ miss, onChooseSerial }) => {
  const { t } = useTranslation('sale');
  const text = useMissText()(miss);
  const { edit } = useCartActions();
  const { canOpen, openScreen } = useScreens();
  const needsSerial = miss.code === 'serial_needed';
  const tone = needsSerial ? 'accent' : 'bad';

  const openStory = () => {
    // A unit that is sold was brought back, so it is not leaving the shop uncharged.
    if (miss.details.status === 'sold') edit(missDismissed(miss.key));
    openScreen('SerialStory', { serialId: miss.serialId });
  };

  const nextStep = () => {
    if (!onChooseSerial) return undefined;
    if (needsSerial) {
      return { label: t('common:choose'), onPress: () => onChooseSerial(miss.productId) };
    }
    if (miss.serialId) return { label: t('story:open'), onPress: openStory };
    if (miss.code !== 'unknown_code' || !canOpen('UnknownCode')) return undefined;
    const addProduct = () => openScreen('UnknownCode', { code: miss.details.code });
    return { label: t('search.addProduct'), onPress: addProduct };
  };

  return (
    <View style={[styles.row, { backgroundColor: TONES[tone].wash }]}>
      <NoticeBanner
        tone={tone}
        icon={needsSerial ? 'barcode-scan' : undefined}
        text={text}
        action={nextStep()}
        style={styles.banner}
      />
      <GlyphButton
        icon="close"
        label={t('miss.dismiss', { text })}
        color={TONES[tone].color}
        onPress={() => edit(missDismissed(miss.key))}
      />
    </View>
  );
};

const Notices = ({ misses, onChooseSerial }) =>
  misses.length > 0 && (
    <ScrollView keyboardShouldPersistTaps="handled" nestedScrollEnabled style={styles.list}>
      <DoubleTapGuard changedBy={misses.length}>
        {[...misses].reverse().map(miss => (
          <MissNotice key={miss.key} miss={miss} onChooseSerial={onChooseSerial} />
        ))}
      </DoubleTapGuard>
    </ScrollView>
  );

/**
 * The scans that added nothing, the latest first. Each stays until its goods are added or it is
 * closed. With `onChooseSerial(productId)`, as at the cart, it also offers the next step.
 */
export const MissNotices = memo(Notices);

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: TOUCH_SIZE * 2.75 },
  row: { flexDirection: 'row', alignItems: 'center' },
  banner: { flex: 1, paddingRight: 0 },
});
