import { preload } from "react-dom";
import { absoluteUrl } from "@/lib/api/server-address";

export const preloadPicture = (address: string): void =>
  preload(absoluteUrl(address), { as: "image" });
