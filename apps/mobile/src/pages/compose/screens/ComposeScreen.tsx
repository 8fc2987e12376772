import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DraftLoader } from "../components/draft-loader/DraftLoader";
import { PublishedLoader } from "../components/published-loader/PublishedLoader";

/** Starts a post. With `?draft=` it resumes one, and with `?edit=` it changes a published one. */
export const ComposeScreen = (): ReactElement => {
  const { draft, edit } = useLocalSearchParams<{ draft?: string; edit?: string }>();
  return edit ? <PublishedLoader key={edit} id={edit} /> : <DraftLoader draftId={draft} />;
};
