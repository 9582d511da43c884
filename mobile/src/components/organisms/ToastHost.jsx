import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { Icon } from '../atoms/Icon.jsx';
import { LinkButton } from '../atoms/LinkButton.jsx';
import { Row } from '../atoms/Row.jsx';

const ICONS = { success: 'check-circle', error: 'alert-circle' };

function ToastCard({ type, message, action }) {
  const styles = useStyles(buildStyles);

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Row style={[styles.container, action && styles.besideBackButton]}>
      <Row gap="md" style={[styles.card, styles[type], !action && styles.passive]}>
        <Icon name={ICONS[type]} color={type} />
        <AppText weight="medium" style={styles.message}>
          {message}
        </AppText>
        {action && <LinkButton label={action.label} onPress={handleAction} />}
      </Row>
    </Row>
  );
}

const renderToast = ({ type, text1, props, isVisible }) =>
  isVisible && <ToastCard type={type} message={text1} action={props.action} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Toasts cover the toolbar, clear of the content and the keyboard. One without an action lets touches through. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top} />;
}

const buildStyles = (colors) => ({
  container: {
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  besideBackButton: { paddingLeft: sizes.touchTarget + spacing.xs },
  passive: { pointerEvents: 'none' },
  card: {
    flex: 1,
    maxWidth: 480,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(17, 24, 39, 0.3)',
  },
  success: { borderColor: `${colors.tones.success.text}66`, backgroundColor: colors.tones.success.fill },
  error: { borderColor: `${colors.tones.error.text}66`, backgroundColor: colors.tones.error.fill },
  message: { flex: 1 },
});
