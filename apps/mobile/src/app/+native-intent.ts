import { pathOfLink } from "@/shared/navigation/share-link";

export const redirectSystemPath = ({ path }: { path: string }): string => pathOfLink(path);
