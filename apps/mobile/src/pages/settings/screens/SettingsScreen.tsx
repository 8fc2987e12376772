import { getConfigOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { signOut, useMe } from "@/lib/auth/session";
import { chooseLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from "@/lib/i18n/i18n";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { showToast } from "@/lib/toast";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Group } from "@/shared/ui/group/Group";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Screen } from "@/shared/ui/screen/Screen";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { APPEARANCES, chooseAppearance, useAppearance } from "@/theme/appearance";
import { contactLinkOf } from "../contact-link";

export const SettingsScreen = (): ReactElement => {
  const { t, i18n } = useTranslation();
  const me = useMe();
  const appearance = useAppearance();
  const { styleName, storeName } = useCatalogNames();
  const contact = useQuery(getConfigOptions()).data?.contact;
  const contactLink = contact ? contactLinkOf(contact) : undefined;
  const interests = [...me.styles.map(styleName), ...me.stores.map(storeName)].join(", ");
  const openContact = (link: string): Promise<unknown> =>
    openURL(link).catch(() => showToast(t("settings.contactFailed"), "error"));

  return (
    <Screen title={t("settings.title")} isScroll>
      <Group title={t("settings.you")} gap="none">
        <OptionRow
          label={t("settings.interests")}
          hint={interests || t("settings.noInterests")}
          onPress={() => router.push(paths.interests)}
        />
        <OptionRow
          label={t("settings.designer")}
          hint={t(me.isDesigner ? "settings.designerOn" : "settings.designerOff")}
          onPress={() => router.push(paths.designerSettings)}
        />
      </Group>
      <Group title={t("settings.theme")}>
        <Switcher
          role="radio"
          label={t("settings.theme")}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={appearance}
          onChange={chooseAppearance}
        />
      </Group>
      <Group title={t("settings.language")}>
        <Switcher
          role="radio"
          label={t("settings.language")}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={i18n.language as Language}
          onChange={chooseLanguage}
        />
      </Group>
      <Group title={t("settings.safety")} gap="none">
        <OptionRow label={t("settings.blocked")} onPress={() => router.push(paths.blockedPeople)} />
        <OptionRow
          label={t("settings.rules.title")}
          onPress={() => router.push(paths.communityRules)}
        />
        <OptionRow
          label={t("settings.contact")}
          hint={contact ?? t("settings.noContact")}
          onPress={contactLink ? () => openContact(contactLink) : undefined}
        />
      </Group>
      <Group title={t("settings.account", { handle: me.handle })}>
        <OptionRow
          label={t("settings.deleteAccount")}
          tone="danger"
          onPress={() => router.push(paths.deleteAccount)}
        />
        <Button variant="outlined" icon={LogOut} label={t("settings.signOut")} onPress={signOut} />
      </Group>
    </Screen>
  );
};
