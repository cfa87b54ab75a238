import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FlashIcon, FlashSlashIcon } from '../../assets/icons';
import { BottomSheet, IconButton, Surface } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useDevice, useTheme } from '../../hooks';
import { createScanFilter } from '../../utils/scanFilter';

const FRAME_PATH = [
  'M2 30V16A14 14 0 0 1 16 2H34',
  'M186 2H204A14 14 0 0 1 218 16V30',
  'M218 90V104A14 14 0 0 1 204 118H186',
  'M34 118H16A14 14 0 0 1 2 104V90',
].join('');

/** The viewfinder of an open `useScanner`. `onScan` gets each code once per presentation. */
export function ScannerSheet({ scanner, footer, onScan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeCamera, playScanVibration } = useDevice();
  const [findNewCode] = useState(createScanFilter);
  const [torchMode, setTorchMode] = useState(undefined);
  const isTorchOn = torchMode === 'on';
  const { camera, close, reportFailure } = scanner;

  // The system takes the camera and the torch from an app in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && close(),
    );
    return () => subscription.remove();
  }, [close]);

  function handleCodes(codes) {
    const code = findNewCode(codes);
    if (code) {
      playScanVibration();
      onScan(code);
    }
  }

  return (
    <BottomSheet
      title={t('scanning.scanBarcode')}
      subtitle={t('scanning.scanHelp')}
      footer={footer}
      onClose={close}
    >
      <Surface color="banner" style={styles.viewfinder}>
        <BarcodeCamera
          camera={camera}
          torchMode={torchMode}
          onCodes={handleCodes}
          onError={reportFailure}
        />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
          <Svg width={220} height={120}>
            <Path
              d={FRAME_PATH}
              fill="none"
              stroke={colors.onFill}
              strokeLinecap="round"
              strokeWidth={3}
            />
            <Path
              d="M24 60H196"
              stroke={colors.primary}
              strokeLinecap="round"
              strokeWidth={2}
            />
          </Svg>
        </View>
        {camera.hasTorch && (
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? FlashSlashIcon : FlashIcon}
              label={
                isTorchOn
                  ? t('scanning.turnTorchOff')
                  : t('scanning.turnTorchOn')
              }
              variant="Bold"
              isTinted
              onPress={() => setTorchMode(isTorchOn ? 'off' : 'on')}
            />
          </View>
        )}
      </Surface>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 280, borderRadius: radii.card, overflow: 'hidden' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
});
