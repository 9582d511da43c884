import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { LANGUAGES } from '@wrenchbook/domain/schemas/fieldTypes.js';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { usePreference } from '#hooks/useEnvironment.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useSession } from '#hooks/useSession.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getServerName } from '#services/api/parseServerUrl.js';
import { ChangePasswordSheet } from './ChangePasswordSheet.jsx';
import { NameSheet } from './NameSheet.jsx';
import { SignOutSheet } from './SignOutSheet.jsx';

const THEME_MODES = ['system', 'light', 'dark'];

export function AccountScreen() {
  const { t, i18n } = useTranslation('account');
  const session = useSession();
  const user = useCurrentUser();
  const save = useSave();
  const showOverlay = useOverlay();
  const [themeMode, setThemeMode] = usePreference('themeMode');
  const [, setDeviceLanguage] = usePreference('language');
  const languageOptions = useEnumOptions(LANGUAGES);
  const themeOptions = THEME_MODES.map((value) => ({ value, label: t(`theme.${value}`) }));

  // The user's row decides the language of their notifications and mail.
  function saveLanguage(language) {
    setDeviceLanguage(language);
    save(buildUpdate('user', user, { language }));
  }

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <RowGroup>
          <DetailRow
            icon="account-outline"
            label={t('terms:field.name')}
            value={user.name}
            onPress={() => showOverlay(NameSheet)}
          />
          <DetailRow icon="email-outline" label={t('terms:field.email')} value={user.email ?? session.user.email} />
          <DetailRow icon="badge-account-outline" label={t('terms:field.role')} value={t(`terms:value.${user.role}`)} />
          <DetailRow
            icon="lock-outline"
            label={t('terms:field.password')}
            value={t('password.change')}
            onPress={() => showOverlay(ChangePasswordSheet)}
          />
        </RowGroup>
        <Panel>
          <Column gap="lg">
            <ChipsField label={t('theme.label')} options={themeOptions} value={themeMode} onChange={setThemeMode} />
            <ChipsField
              label={t('terms:field.language')}
              options={languageOptions}
              value={i18n.language}
              onChange={saveLanguage}
            />
          </Column>
        </Panel>
        <ActionButton
          variant="outlined"
          icon="logout"
          label={t('signOut.action')}
          onPress={() => showOverlay(SignOutSheet)}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {joinDetails(t('common:appName'), Constants.expoConfig?.version, getServerName(session.serverUrl))}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
