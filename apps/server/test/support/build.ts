import { serverTarget } from "../../../../scripts/build/server";
import { ensureBuilt } from "../../../../scripts/build/target";

/** Tests that start or kill a process run the bundle, as an operator does. */
export default () => ensureBuilt(serverTarget, "release");
