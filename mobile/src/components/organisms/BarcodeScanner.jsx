import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { ActionBar } from '../molecules/ActionBar.jsx';
import { CameraPermissionGate } from './CameraPermissionGate.jsx';
import { FullScreenOverlay } from './FullScreenOverlay.jsx';
import { useCameraStatus } from './useCameraStatus.js';

const SCANNER_SETTINGS = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'],
};

/** Closes with the text of the first barcode or QR code that the camera sees. */
export function BarcodeScanner({ onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { CameraView } = useAdapters().media;
  const { isReady, gateProps, cameraProps } = useCameraStatus();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScannedRef = useRef(false);

  // The camera reports the same code in every frame until it is unmounted.
  function handleScan({ data }) {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onClose(data.trim());
  }

  const typeAction = { label: t('scanner.typeInstead'), icon: 'keyboard-outline', onPress: onClose };
  const torchAction = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  return (
    <FullScreenOverlay title={t('scanner.title')} actions={isReady ? [torchAction] : []} onDismiss={onClose}>
      <CameraPermissionGate alternative={typeAction} {...gateProps}>
        <View style={styles.viewfinder}>
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            {...cameraProps}
            onBarcodeScanned={handleScan}
          />
          <View style={styles.frame} />
          <AppText color="onToolbar" align="center" style={styles.hint}>
            {t('scanner.hint')}
          </AppText>
        </View>
        <ActionBar secondaryAction={typeAction} />
      </CameraPermissionGate>
    </FullScreenOverlay>
  );
}

const buildStyles = (colors) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  frame: { width: 260, height: 180, borderWidth: 3, borderColor: colors.accent, borderRadius: radius.sheet },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: `${colors.backdrop}B3`,
  },
});
