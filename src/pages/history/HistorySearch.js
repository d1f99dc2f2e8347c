import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { readScan } from '../../../domain/codes.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { CameraPanel } from '../../parts/scanning/CameraPanel.js';
import { useCameraSwitch } from '../../parts/scanning/useCameraSwitch.js';
import { unitScans } from '../../parts/serials/newSerials.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { SearchField } from '../../widgets/SearchField.js';
import { KeyboardScanner } from '../sale/KeyboardScanner.js';

const MAY_BE_A_SERIAL = /^(?=.*\d)\S{8,}$/;

/** The unit whose code a text is. One that is written off is known only to the server. */
const useUnitWithCode = text => {
  const found = useShop(shop => shop.findCode(readScan(text)), [text]);
  const code = readScan(text).serial;
  const isAsked = !found && MAY_BE_A_SERIAL.test(code);
  const { data } = useQuery(isAsked ? '/serials' : null, { code, writtenOff: true });
  return found?.serial ? { ...found.serial, productName: found.product.name } : data?.items[0];
};

/** The search over sales. A serial that is scanned opens its story, and one that is typed offers it. */
export const HistorySearch = ({ text, searched, onType }) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const isInView = useIsFocused();
  const { shop } = useServices();
  const camera = useCameraSwitch();
  const unit = useUnitWithCode(searched);

  const openStory = ({ id: serialId }) => {
    Keyboard.dismiss();
    camera.close();
    navigation.navigate('SerialStory', { serialId });
  };
  const takeScans = scans => {
    const serial = scans.map(scan => shop.findCode(scan)?.serial).find(Boolean);
    if (serial) openStory(serial);
    else if (scans.length > 0) onType(scans[0].text);
  };
  const takeText = typed => {
    Keyboard.dismiss();
    takeScans([readScan(typed)]);
  };

  return (
    <>
      {isInView && <KeyboardScanner onScan={takeText} />}
      <View style={styles.row}>
        <SearchField
          label={t('search')}
          value={text}
          onChange={onType}
          onSubmit={takeText}
          style={styles.grow}
        />
        {camera.canScan && (
          <GlyphButton icon="barcode-scan" label={t('stock:scan')} onPress={camera.open} />
        )}
      </View>
      {camera.isOpen && (
        <CameraPanel onCodes={codes => takeScans(unitScans(codes))} onClose={camera.close} />
      )}
      {unit && (
        <NoticeBanner
          icon="history"
          text={t('story:openNamed', { name: unit.productName, code: unit.code })}
          onPress={() => openStory(unit)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
