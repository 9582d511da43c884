import { company as companyDefinition } from '@wrenchbook/domain/company/company.js';
import { buildDelete, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '#hooks/forms/useForm.js';
import { useAttachments } from '#hooks/useAttachments.js';
import { useCompany } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';

const pickBrandingFields = ({ primaryColor, accentColor, woPrefix }) => ({ primaryColor, accentColor, woPrefix });

/**
 * The company's colors and prefix, plus the `logo` value of LogoField, which also changes only on Save.
 * It is no `useEntityForm`, because the company's custom fields belong to the form of its details.
 */
export function useBrandingForm(onSaved) {
  const { t } = useTranslation();
  const { syncClient } = useSession();
  const { showSuccess } = useToast();
  const [company] = useState(useCompany());
  // A queued logo replaces the stored one only once it is uploaded, so there can be several.
  const { photos: logos } = useAttachments(company.id);
  const [initialLogo] = useState(logos.length > 0 ? { attachment: logos.at(-1) } : null);

  function uploadLogo(file) {
    return syncClient.addUpload(file, {
      ownerType: 'company',
      ownerId: company.id,
      kind: 'photo',
      fileName: file.fileName,
    });
  }

  async function deleteLogos() {
    for (const { id, upload } of logos) {
      if (upload) await syncClient.cancelUpload(id);
      else await syncClient.save([buildDelete('attachment', id)]);
    }
  }

  async function handleSubmit({ logo, ...fields }) {
    await syncClient.save([buildUpdate('company', company, fields)]);
    if (logo?.file) await uploadLogo(logo.file);
    if (initialLogo && !logo) await deleteLogos();
    showSuccess(t('saved'));
    onSaved();
  }

  return useForm({
    initialValues: { ...pickBrandingFields(company), logo: initialLogo },
    schemas: pickBrandingFields(companyDefinition.fields),
    onSubmit: handleSubmit,
  });
}
