import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { currentReview } from '../../actions/cart.js';
import { useKeyboardShown } from '../../hooks/useKeyboardShown.js';
import { useServices } from '../../hooks/useServices.js';
import { CameraPanel } from '../../parts/scanning/CameraPanel.js';
import { useCameraSwitch } from '../../parts/scanning/useCameraSwitch.js';
import { payTypeSet } from '../../reducers/cart.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { CartList } from './CartList.js';
import { CartTools } from './CartTools.js';
import { KeyboardScanner } from './KeyboardScanner.js';
import { MissNotices } from './MissNotices.js';
import { SerialSheet } from './SerialSheet.js';
import { TillLists } from './TillLists.js';
import { TillNotices } from './TillNotices.js';
import { TillSearch, TillSearchField } from './TillSearch.js';
import { TillSheet } from './TillSheet.js';
import { TotalBar } from './TotalBar.js';
import { useCartActions } from './useCartActions.js';
import { useScanning } from './useScanning.js';
import { WithTill } from './useTill.js';
import { useTillErrorText } from './useTillErrorText.js';

/** The counter: search and camera above, the cart between, the total below. */
export const Till = ({ hasLines, isInstallment, misses, request, ...tools }) => {
  const { t } = useTranslation('sale');
  const navigation = useNavigation();
  const toast = useToast();
  const errorText = useTillErrorText();
  const { run, edit } = useCartActions();
  const { shop } = useServices();
  const cartList = useRef(null);
  const camera = useCameraSwitch();
  const isKeyboardShown = useKeyboardShown();
  const [sheet, setSheet] = useState(null);
  const scanning = useScanning(
    shop,
    useCallback(() => cartList.current?.showNewest(), [])
  );
  const [isSearching, setIsSearching] = useState(false);
  const { takeText, askSerial, serialProduct } = scanning;
  const [removals, setRemovals] = useState(0);

  // Other pages send a new contract here, or a code that was scanned over payment or a receipt.
  useEffect(() => {
    if (!request?.payType && !request?.scanned) return;
    navigation.setParams({ payType: undefined, scanned: undefined });
    if (request.payType) edit(payTypeSet(request.payType));
    if (request.scanned) takeText(request.scanned);
  }, [request, navigation, edit, takeText]);

  const isCovered = Boolean(sheet || serialProduct);
  const openSheet = useCallback(name => setSheet({ name }), []);
  const haggle = useCallback(() => setSheet({ name: 'total' }), []);
  const askOwner = () => openSheet('approval');

  const editPrice = useCallback(
    ({ id }) =>
      isInstallment ? toast(t('installment.fixedPrice')) : setSheet({ name: 'price', lineId: id }),
    [isInstallment, toast, t]
  );

  const noteRemoval = useCallback(() => setRemovals(count => count + 1), []);
  const chooseSerial = useCallback(id => askSerial(shop.get('product', id)), [askSerial, shop]);

  const openCamera = useLatestCallback(() => {
    scanning.forgetFrames();
    return camera.open();
  });

  const pay = useLatestCallback(() => {
    cartList.current.finishTyping();
    Keyboard.dismiss();
    const { blockedRow, needsOwner } = run(currentReview()) ?? {};
    if (!blockedRow) return navigation.navigate('Checkout');
    if (needsOwner && blockedRow.problem.code === 'below_min_price') return askOwner();
    cartList.current.showLine(blockedRow.line.id);
    return toast(`${blockedRow.line.name}: ${errorText(blockedRow.problem)}`, { tone: 'bad' });
  });

  const header = (
    <View style={styles.searchRow}>
      <TillSearchField />
    </View>
  );

  // With the keyboard up, the lines need all the room that is left.
  const isFooterHidden = isSearching || isKeyboardShown;
  const footer = (
    <>
      {!camera.isOpen && (
        <CartTools hasLines={hasLines} canDiscount={!isInstallment} {...tools} onOpen={openSheet} />
      )}
      <TotalBar
        hasLines={hasLines}
        isInstallment={isInstallment}
        onHaggle={haggle}
        onScan={camera.canScan && !camera.isOpen && openCamera}
        onPay={pay}
      />
    </>
  );

  return (
    <TillSearch shop={shop} scanning={scanning} isOpen={isSearching} setIsOpen={setIsSearching}>
      <PageFrame white header={header} footer={footer} isFooterHidden={isFooterHidden}>
        {!isCovered && <KeyboardScanner onScan={takeText} />}
        {camera.isOpen && !isSearching && (
          <CameraPanel paused={isCovered} onCodes={scanning.takeFrame} onClose={camera.close} />
        )}
        <MissNotices misses={misses} onChooseSerial={chooseSerial} />
        {!isSearching && <TillNotices onAskOwner={askOwner} />}
        <TillLists
          removals={removals}
          hasStrip={!camera.isOpen && !isKeyboardShown}
          onAdd={scanning.add}
        >
          <CartList
            ref={cartList}
            onEditPrice={editPrice}
            onRemoved={noteRemoval}
            onTyped={scanning.takeFromNumberField}
          />
        </TillLists>
        {sheet && (
          <TillSheet
            {...sheet}
            onRemove={line => cartList.current.remove(line)}
            onScan={takeText}
            onAskOwner={askOwner}
            onClose={() => setSheet(null)}
          />
        )}
        {serialProduct && (
          <WithTill>
            {till => (
              <SerialSheet
                product={serialProduct}
                till={till}
                onPick={serial => scanning.add({ product: serialProduct, serial })}
                onScan={takeText}
                onClose={() => askSerial(null)}
              />
            )}
          </WithTill>
        )}
      </PageFrame>
    </TillSearch>
  );
};

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center' },
});
