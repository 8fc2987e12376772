// expo-localization also reads the calendar, which costs start-up a tenth of a second on a slow phone.
export const deviceLanguages = (): (string | null)[] =>
  navigator.languages.map((tag) => tag.split("-")[0] ?? null);
