import { calculateWorkDigests } from '@wrenchbook/domain/attachments/calculateWorkDigests.js';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { DiscardGuard } from '#components/organisms/DiscardGuard.jsx';
import { encodeSignature } from '#components/organisms/drawing/encodeDrawing.js';
import { isValidSignature } from '#components/organisms/drawing/strokes.js';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useForm } from '#hooks/forms/useForm.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { SignaturePad } from './SignaturePad.jsx';
import { WorkSummary } from './WorkSummary.jsx';

const SCHEMAS = { signerName: getEntityDefinition('attachment').fields.signerName.required() };
const SIGNATURE_FIELDS = { ownerType: 'work_order', kind: 'signature', fileName: 'signature.png' };

export function SignatureFormScreen({ workOrder, onSaved }) {
  const workOrderId = workOrder.id;
  const { t } = useTranslation('signature');
  const { files } = useAdapters();
  const { syncClient } = useSession();
  const { showErrorMessage } = useToast();
  const contact = useRow('contact', workOrder.contactId);
  const laborEntries = useRows('laborEntry', { workOrderId });
  const partUsages = useRows('partUsage', { workOrderId });
  const [digests] = useState(() => calculateWorkDigests({ laborEntries, partUsages }));
  const [strokes, setStrokes] = useState([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const isSigned = isValidSignature(strokes);

  async function saveSignature({ signerName }) {
    if (isSavedRef.current) return;
    const bytes = encodeSignature(strokes);
    const file = { uri: await files.writeTemporaryFile(bytes), mime: 'image/png', sizeBytes: bytes.length };
    await syncClient.addUpload(file, { ...SIGNATURE_FIELDS, ...digests, ownerId: workOrderId, signerName });
    isSavedRef.current = true;
    onSaved();
  }

  const initialValues = { signerName: contact?.name ?? '' };
  const form = useForm({ initialValues, schemas: SCHEMAS, onSubmit: saveSignature });

  function handleSave() {
    setWasSubmitted(true);
    Keyboard.dismiss();
    if (isSigned) form.submit();
    else showErrorMessage(t('missing'));
  }

  return (
    <Screen
      isModal
      hasBanner={false}
      title={t('title')}
      subtitle={workOrder.number}
      primaryAction={{ label: t('save'), isLoading: form.isSubmitting, onPress: handleSave }}
    >
      <DiscardGuard isDirty={form.isDirty || strokes.length > 0} hasUnsavedChanges={() => !isSavedRef.current} />
      <ScrollContent>
        <WorkSummary workOrder={workOrder} />
        <TextField kind="name" returnKeyType="done" {...form.getField('signerName')} />
        <SignaturePad
          strokes={strokes}
          error={wasSubmitted && !isSigned && t('missing')}
          onStroke={(stroke) => setStrokes((current) => [...current, stroke])}
          onClear={() => setStrokes([])}
        />
        <InlineMessage message={t('confirmation')} />
      </ScrollContent>
    </Screen>
  );
}
