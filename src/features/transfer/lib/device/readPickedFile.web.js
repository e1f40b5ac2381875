import {assertSize} from "../limits";

export async function readPickedFile({file}) {
  assertSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
