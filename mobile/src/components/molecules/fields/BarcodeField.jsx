import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { BarcodeScanner } from '../../organisms/BarcodeScanner.jsx';
import { TextField } from './TextField.jsx';

/** A serial, part number or barcode, typed or scanned. */
export function BarcodeField(fieldProps) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();

  async function handleScan() {
    const code = await showOverlay(BarcodeScanner);
    if (code) fieldProps.onChange(code);
  }

  return (
    <TextField
      kind="code"
      action={{ icon: 'barcode-scan', label: t('scanner.title'), onPress: handleScan }}
      {...fieldProps}
    />
  );
}
