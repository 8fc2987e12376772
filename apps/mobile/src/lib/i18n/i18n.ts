import { deviceLanguages } from "./device-languages";
import "./plurals";

import AsyncStorage from "@react-native-async-storage/async-storage";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";
import { fr } from "./locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language under its own name, so that it can be found whichever one is showing. */
export const LANGUAGE_NAMES = { en: "English", fr: "Français" } as const;
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const STORAGE_KEY = "language";

const isLanguage = (code: string | null): code is Language =>
  LANGUAGES.some((language) => language === code);

export const i18n = i18next.use(initReactI18next);

i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: deviceLanguages().find(isLanguage) ?? "en",
  fallbackLng: "en",
  initAsync: false,
  // React never reads text as markup, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

export const chooseLanguage = async (language: Language): Promise<void> => {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
};

export const restoreLanguage = async (): Promise<void> => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (isLanguage(stored)) await i18n.changeLanguage(stored);
};
