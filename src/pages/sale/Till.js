import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { blockedLine } from '../../actions/cart.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useKeyboardShown } from '../../hooks/useKeyboardShown.js';
import { CameraPanel } from '../../parts/scanning/CameraPanel.js';
import { useCameraSwitch } from '../../parts/scanning/useCameraSwitch.js';
import { payTypeSet } from '../../reducers/cart.js';
import { sellingWarehouses } from '../../till/tillView.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { CartApprovalBanner, ParkedRequests } from './CartApproval.js';
import { CartList } from './CartList.js';
import { CartTools } from './CartTools.js';
import { ChangeNotices } from './ChangeNotices.js';
import { ExchangeNotice } from './ExchangeNotice.js';
import { KeyboardScanner } from './KeyboardScanner.js';
import { MissNotices } from './MissNotices.js';
import { SerialSheet } from './SerialSheet.js';
import { TillLists } from './TillLists.js';
import { TillSheet } from './TillSheet.js';
import { TotalBar } from './TotalBar.js';
import { useCartActions } from './useCartActions.js';
import { useScanning } from './useScanning.js';
import { useTillErrorText } from './useTillErrorText.js';
import { useTillSearch } from './useTillSearch.js';

/** The counter: search and camera above, the cart between, the total below. */
export const Till = ({ till, request }) => {
  const { t } = useTranslation('sale');
  const navigation = useNavigation();
  const toast = useToast();
  const errorText = useTillErrorText();
  const { run, edit } = useCartActions();
  const { cart, review, context } = till;
  const { shop } = context;
  const cartList = useRef(null);
  const camera = useCameraSwitch();
  const isKeyboardShown = useKeyboardShown();
  const [sheet, setSheet] = useState(null);
  const scanning = useScanning(
    shop,
    useCallback(() => cartList.current?.showNewest(), [])
  );
  const search = useTillSearch(shop, scanning);
  const { takeText, askSerial, serialProduct } = scanning;
  const [removals, setRemovals] = useState(0);

  // Other pages send a new contract here, or a code that was scanned over payment or a receipt.
  useEffect(() => {
    if (!request?.payType && !request?.scanned) return;
    navigation.setParams({ payType: undefined, scanned: undefined });
    if (request.payType) edit(payTypeSet(request.payType));
    if (request.scanned) takeText(request.scanned);
  }, [request, navigation, edit, takeText]);

  const hasLines = cart.lines.length > 0;
  const isInstallment = cart.payType === 'installment';
  const editedRow = review.rows.find(row => row.line.id === sheet?.lineId);
  // The line may go, or its product be archived, while its price is being edited.
  const isSheetStale = sheet?.name === 'price' && (editedRow?.minimum ?? null) === null;
  if (isSheetStale) setSheet(null);
  const isCovered = Boolean(sheet || serialProduct);
  const warehouses = sellingWarehouses(context);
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
    const blockedRow = run(blockedLine());
    if (!blockedRow) return navigation.navigate('Checkout');
    if (review.needsOwner && blockedRow.problem.code === 'below_min_price') return askOwner();
    cartList.current.showLine(blockedRow.line.id);
    return toast(`${blockedRow.line.name}: ${errorText(blockedRow.problem)}`, { tone: 'bad' });
  });

  const header = (
    <View style={styles.searchRow}>
      <SearchField label={t('search.label')} style={styles.grow} {...search.fieldProps} />
      {search.isOpen && (
        <ActionButton variant="text" label={t('common:cancel')} onPress={search.close} />
      )}
    </View>
  );

  // With the keyboard up, the lines need all the room that is left.
  const isFooterHidden = search.isOpen || isKeyboardShown;
  const footer = (
    <>
      {!camera.isOpen && (
        <CartTools
          hasLines={hasLines}
          canDiscount={!isInstallment}
          discountPct={cart.discountPct}
          customerName={shop.get('customer', cart.customerId)?.name}
          warehouseName={
            warehouses.length > 1 ? shop.get('warehouse', cart.warehouseId).name : null
          }
          onOpen={openSheet}
        />
      )}
      <TotalBar
        till={till}
        onHaggle={haggle}
        onScan={camera.canScan && !camera.isOpen && openCamera}
        onPay={pay}
      />
    </>
  );

  return (
    <PageFrame white header={header} footer={footer} isFooterHidden={isFooterHidden}>
      {/* The key has it take the focus the moment that search gives it up. */}
      {!isCovered && <KeyboardScanner key={search.isOpen} onScan={takeText} />}
      {camera.isOpen && !search.isOpen && (
        <CameraPanel paused={isCovered} onCodes={scanning.takeFrame} onClose={camera.close} />
      )}
      <MissNotices misses={cart.misses} onChooseSerial={chooseSerial} />
      {!search.isOpen && <ChangeNotices till={till} style={styles.notice} />}
      {!search.isOpen && <ParkedRequests style={styles.notice} />}
      {review.needsOwner && !search.isOpen && (
        <CartApprovalBanner till={till} onAsk={askOwner} style={styles.notice} />
      )}
      {cart.exchange && !search.isOpen && <ExchangeNotice till={till} style={styles.notice} />}
      {isInstallment && !search.isOpen && (
        <NoticeBanner
          icon="calendar-clock"
          text={t('installment.pricesShown')}
          action={{ label: t('installment.leave'), onPress: () => edit(payTypeSet('cash')) }}
          style={styles.notice}
        />
      )}
      <TillLists
        cart={cart}
        search={search}
        removals={removals}
        hasStrip={!camera.isOpen && !isKeyboardShown}
        onAdd={scanning.add}
      >
        <CartList
          ref={cartList}
          cart={cart}
          review={review}
          onEditPrice={editPrice}
          onRemoved={noteRemoval}
          onTyped={scanning.takeFromNumberField}
        />
      </TillLists>
      {sheet && !isSheetStale && (
        <TillSheet
          name={sheet.name}
          row={editedRow}
          till={till}
          onScan={takeText}
          onAskOwner={askOwner}
          onClose={() => setSheet(null)}
        />
      )}
      {serialProduct && (
        <SerialSheet
          product={serialProduct}
          till={till}
          onPick={serial => scanning.add({ product: serialProduct, serial })}
          onScan={takeText}
          onClose={() => askSerial(null)}
        />
      )}
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  notice: { borderRadius: 0, paddingHorizontal: SPACE.lg },
});
