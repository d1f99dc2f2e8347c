import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { appState } from '../../device/appState.js';
import { CodeCamera, useCamera } from '../../device/camera.js';
import { SPACE, TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useToast } from '../../widgets/overlay/useToast.js';

const SHARE_OF_SCREEN = 0.24;
const AIM_CORNERS = 'M2 22V2h20M178 2h20v20M198 78v20h-20M22 98H2V78';

/** The live camera in a strip of the page. It rests while `paused`, off the page or in the background. */
export const CameraPanel = ({ onCodes, onClose, paused }) => {
  const { t } = useTranslation('sale');
  const toast = useToast();
  const { hasTorch } = useCamera();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useEffect(() => appState.watch(setIsForeground), []);
  const isActive = isFocused && isForeground && !paused;

  const fail = () => {
    toast(t('camera.failed'), { tone: 'bad' });
    onClose();
  };

  return (
    <View style={[styles.panel, { height: height * SHARE_OF_SCREEN }]}>
      <CodeCamera
        active={isActive}
        torch={isTorchOn}
        onCodes={codes => isActive && onCodes(codes)}
        onError={fail}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.aim}>
        <Svg width={200} height={100}>
          <Path d={AIM_CORNERS} fill="none" stroke={PALETTE.accent} strokeWidth={3} />
        </Svg>
      </View>
      <View style={styles.controls}>
        <View style={styles.disc}>
          <GlyphButton
            icon="close"
            label={t('camera.close')}
            color={PALETTE.white}
            onPress={onClose}
          />
        </View>
        {hasTorch && (
          <View style={styles.disc}>
            <GlyphButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
              color={PALETTE.white}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 2 * TOUCH_SIZE + 3 * SPACE.sm,
    overflow: 'hidden',
    backgroundColor: PALETTE.charcoal,
  },
  aim: { pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    justifyContent: 'space-between',
  },
  disc: { borderRadius: TOUCH_SIZE / 2, backgroundColor: PALETTE.charcoal },
});
