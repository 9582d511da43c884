import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { CompanyLogo } from '#components/organisms/CompanyLogo.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAdapters } from '#hooks/useEnvironment.js';

/** `value` is `{ attachment }` for the saved logo, `{ file }` for a newly picked one, or null for none. */
export function LogoField({ value, onChange }) {
  const { t } = useTranslation('settings');
  const { media } = useAdapters();
  const [pickLogo] = useAsyncAction(async () => {
    const file = await media.pickLogo();
    if (file) onChange({ file });
  });

  return (
    <FieldFrame label={t('branding.logo')} hint={t('branding.logoHint')}>
      <ListCard
        leading={<CompanyLogo {...value} />}
        title={t(value ? 'branding.changeLogo' : 'branding.chooseLogo')}
        titleColor="primary"
        accessory={
          value && (
            <IconButton
              isRowEnd
              icon="delete-outline"
              color="error"
              label={t('branding.removeLogo')}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={pickLogo}
      />
    </FieldFrame>
  );
}
