import { StyleSheet } from 'react-native';
import { spacing } from '#themes/layout.js';
import { Badge } from '../../atoms/Badge.jsx';
import { useUploadStatus } from './useUploadStatus.js';

/** The upload state of `attachment` below the texts of its row. It renders nothing once the server has the file. */
export function UploadBadge({ attachment }) {
  const uploadStatus = useUploadStatus(attachment);
  return uploadStatus && <Badge {...uploadStatus} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
