import { useNavigation } from '@react-navigation/native';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { useConfirmedDelete } from '#components/organisms/useConfirmedDelete.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSave } from '#hooks/useSave.js';
import { EmailOrderSheet } from './EmailOrderSheet.jsx';
import { useOrderSending } from './useOrderSending.js';

/** Returns every action on `purchaseOrder`, by name, as `{ icon, label, onPress }`. */
export function usePurchaseOrderActions(purchaseOrder) {
  const purchaseOrderId = purchaseOrder.id;
  const { t } = useTranslation('purchasing');
  const navigation = useNavigation();
  const save = useSave();
  const showOverlay = useOverlay();
  const closeDetail = useCloseDetail();
  const confirmAndDelete = useConfirmedDelete();
  const { markSent, sharePdf, sendBySharing } = useOrderSending(purchaseOrder);
  const [runMarkSent] = useAsyncAction(markSent);
  const [runSharing, isLoading] = useAsyncAction((share) => share());

  const openScreen = (routeName) => navigation.navigate(routeName, { purchaseOrderId });
  const email = {
    icon: 'email-outline',
    label: t('send.email'),
    onPress: () => showOverlay(EmailOrderSheet, { purchaseOrder }),
  };

  function showSendMenu() {
    const actions = [
      { ...email, hint: t('send.emailHint') },
      {
        icon: 'share-variant-outline',
        label: t('send.share'),
        hint: t('send.shareHint'),
        onPress: () => runSharing(sendBySharing),
      },
      { icon: 'check', label: t('send.mark'), hint: t('send.markHint'), onPress: runMarkSent },
    ];
    showOverlay(MenuSheet, { title: t('send.title'), message: t('send.message'), actions });
  }

  async function confirmStatus(textKey, status) {
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.action`),
      cancelLabel: t('keepOpen'),
      isDestructive: status === 'cancelled',
    });
    if (isConfirmed) await save(buildUpdate('purchaseOrder', purchaseOrder, { status }));
  }

  async function deleteDraft() {
    if (await confirmAndDelete('purchaseOrder', purchaseOrderId, { title: t('orders.deleteTitle') })) closeDetail();
  }

  return {
    addLines: { icon: 'plus', label: t('lines.add'), onPress: () => openScreen('AddOrderLines') },
    send: { icon: 'send-outline', label: t('send.action'), isLoading, onPress: showSendMenu },
    receive: { label: t('receive.title'), onPress: () => openScreen('ReceiveDelivery') },
    share: { icon: 'share-variant-outline', label: t('send.share'), isLoading, onPress: () => runSharing(sharePdf) },
    email,
    closeRest: {
      icon: 'playlist-check',
      label: t('closeRest.action'),
      onPress: () => confirmStatus('closeRest', 'received'),
    },
    cancel: {
      icon: 'cancel',
      label: t('cancel.action'),
      isDestructive: true,
      onPress: () => confirmStatus('cancel', 'cancelled'),
    },
    delete: { icon: 'delete-outline', label: t('orders.delete'), isDestructive: true, onPress: deleteDraft },
  };
}
