import {UserError} from "../userError";

/** Runs a write to the app's own storage or files, where a failure means that there is no room. */
export async function writeOrNoRoom(write) {
  try {
    return await write();
  } catch (cause) {
    throw Object.assign(new UserError("errors.notSaved"), {cause});
  }
}
