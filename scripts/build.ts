import { buildAll } from "./build/all";

await buildAll("release");
