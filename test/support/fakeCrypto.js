// expo-crypto with its digests, on Node's own.
import {createHash} from "node:crypto";

export {randomUUID} from "node:crypto";

export const digestStringAsync = async (_algorithm, text) =>
  createHash("sha256").update(text).digest("hex");
