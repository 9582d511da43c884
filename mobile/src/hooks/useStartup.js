import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EnvironmentContext } from '#context/contexts.js';
import { getDeviceLanguage } from '#i18n/createI18n.js';
import { FONT_ASSETS } from '#themes/fonts.js';
import { usePreference } from './useEnvironment.js';

/** Loads fonts, preferences and the stored session behind the splash screen. Returns true when they are ready. */
export function useStartup() {
  const { preferencesStore, sessionStore } = useContext(EnvironmentContext);
  const { i18n } = useTranslation();
  const [chosenLanguage] = usePreference('language');
  const deviceLocales = useLocales();
  const language = chosenLanguage ?? getDeviceLanguage(deviceLocales);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [{ isRestored, error }, setRestoreResult] = useState({ isRestored: false });
  const isReady = isRestored && areFontsLoaded;

  useEffect(() => {
    const { restoreSession, closeSession } = sessionStore.getState();
    Promise.all([preferencesStore.persist.rehydrate(), restoreSession()]).then(
      () => setRestoreResult({ isRestored: true }),
      (restoreError) => setRestoreResult({ error: restoreError }),
    );
    return () => {
      closeSession();
    };
  }, [preferencesStore, sessionStore]);

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (error ?? fontError) throw error ?? fontError;
  return isReady;
}
