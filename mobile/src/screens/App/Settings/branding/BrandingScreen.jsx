import { formatDocumentNumber } from '@wrenchbook/domain/mutations/assignNumbers.js';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useCompany } from '#hooks/useRows.js';
import { parseBrandColors } from '#repositories/settings/brandColors.js';
import { BrandingPreview } from './BrandingPreview.jsx';
import { ColorField } from './ColorField.jsx';
import { LogoField } from './LogoField.jsx';
import { useBrandingForm } from './useBrandingForm.js';

export function BrandingScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { nextWoNumber } = useCompany();
  const form = useBrandingForm(navigation.goBack);
  const brandColors = parseBrandColors(form.values);
  const number = formatDocumentNumber(form.values.woPrefix?.trim(), nextWoNumber);

  return (
    <FormScreen form={form} title={t('account:more.Branding.title')}>
      <FieldFrame label={t('branding.preview')} hint={t('branding.contrastHint')}>
        <BrandingPreview {...brandColors} />
      </FieldFrame>
      <ColorField fieldName="primaryColor" brandColors={brandColors} {...form.getField('primaryColor')} />
      <ColorField fieldName="accentColor" brandColors={brandColors} {...form.getField('accentColor')} />
      <LogoField {...form.getField('logo')} />
      <TextField kind="code" hint={t('branding.prefixHint', { number })} {...form.getField('woPrefix')} />
    </FormScreen>
  );
}
