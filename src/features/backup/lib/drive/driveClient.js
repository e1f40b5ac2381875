// Google Drive's REST API, for the files in the app's own hidden folder.
import {create} from "axios";
import {backupMetaSchema} from "../../../../shared/domain/schemas";
import {newId} from "../../../../shared/lib/newId";
import {DriveError} from "./driveError";

const FOLDER = "appDataFolder";
const FILES = "/drive/v3/files";
const FIELDS = "id,name,size,createdTime,appProperties";
const JSON_TYPE = "application/json; charset=UTF-8";
// Under the 5 MB that one request may carry, and a multiple of the 256 KiB that pieces must be.
const PIECE_BYTES = 4 * 1024 * 1024;
const SLOWEST_BYTES_PER_MS = 20;
// A property and its key may take 124 bytes, and a character up to four.
const DEVICE_NAME_LENGTH = 29;
const INCOMPLETE = 308;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function refusalOf({status, data}) {
  const {message, errors} = parse(data)?.error ?? {};
  const reason = errors?.[0]?.reason ?? "";
  if (status === 401 || reason === "insufficientPermissions") return new DriveError("signIn");
  if (status === 404) return new DriveError("missing");
  if (reason === "storageQuotaExceeded") return new DriveError("full");
  if (status === 408 || status === 429 || status >= 500 || /rateLimitExceeded/i.test(reason)) {
    return new DriveError("busy");
  }
  return new DriveError("refused", message ?? `HTTP ${status}`);
}

function metaOf(file) {
  const {device = "", ...tags} = file?.appProperties ?? {};
  const {success, data} = backupMetaSchema.safeParse({
    fileId: file?.id,
    createdAt: file?.createdTime,
    sizeBytes: Number(file?.size ?? 0),
    deviceName: device,
  });
  if (!success) throw new DriveError("busy");
  return {...data, tags};
}

/**
 * `accessToken({renew})` resolves to the user's token. A backup is described by its BackupMeta plus
 * `tags`, short strings stored with the file. Every failure rejects with a DriveError.
 */
export function createDriveClient({baseUrl, accessToken, timeoutMs = 30000}) {
  const http = create({
    baseURL: baseUrl,
    responseType: "text",
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    proxy: false,
  });

  async function send({bytes = 0, headers, ...request}) {
    const attempt = async (renew) =>
      http
        .request({
          ...request,
          headers: {...headers, Authorization: `Bearer ${await accessToken({renew})}`},
          timeout: timeoutMs + Math.round(bytes / SLOWEST_BYTES_PER_MS),
        })
        // axios's own error holds the token and the data, so it goes no further.
        .catch(() => Promise.reject(new DriveError("busy")));
    let response = await attempt(false);
    if (response.status === 401) response = await attempt(true);
    const unfinished = response.status === INCOMPLETE && request.method === "PUT";
    if (response.status >= 300 && !unfinished) throw refusalOf(response);
    return response;
  }

  const startUpload = (uploadType, request) =>
    send({
      method: "POST",
      url: `/upload${FILES}`,
      params: {uploadType, fields: FIELDS},
      ...request,
    });

  function uploadWhole(metadata, content, bytes) {
    const boundary = newId();
    const part = (text) => `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${text}\r\n`;
    return startUpload("multipart", {
      headers: {"Content-Type": `multipart/related; boundary=${boundary}`},
      data: `${part(metadata)}${part(content)}--${boundary}--`,
      bytes,
    });
  }

  async function uploadInPieces(metadata, encoded) {
    const session = await startUpload("resumable", {
      headers: {"Content-Type": JSON_TYPE, "X-Upload-Content-Type": "application/json"},
      data: metadata,
    });
    const url = session.headers.location;
    if (!url?.startsWith(`${baseUrl}/`)) throw new DriveError("busy");
    for (let at = 0; ;) {
      const piece = encoded.slice(at, at + PIECE_BYTES);
      const range = `bytes ${at}-${at + piece.length - 1}/${encoded.length}`;
      const response = await send({
        method: "PUT",
        url,
        headers: {"Content-Type": "application/json", "Content-Range": range},
        data: piece.buffer,
        bytes: piece.length,
      });
      if (response.status !== INCOMPLETE) return response;
      // Drive may have stored less than it was sent, and says how much.
      const stored = Number(response.headers.range?.split("-")[1]) + 1;
      if (!(stored > at && stored < encoded.length)) throw new DriveError("busy");
      at = stored;
    }
  }

  async function upload({content, deviceName, tags}) {
    const encoded = new TextEncoder().encode(content);
    const metadata = JSON.stringify({
      name: "backup.json",
      mimeType: "application/json",
      parents: [FOLDER],
      appProperties: {...tags, device: [...deviceName].slice(0, DEVICE_NAME_LENGTH).join("")},
    });
    const response = await (
      encoded.length > PIECE_BYTES
        ? uploadInPieces(metadata, encoded)
        : uploadWhole(metadata, content, encoded.length)
    ).catch((error) => Promise.reject(error.kind === "missing" ? new DriveError("busy") : error));
    const backup = metaOf(parse(response.data));
    if (backup.sizeBytes === encoded.length) return backup;
    await remove(backup);
    throw new DriveError("busy");
  }

  /** Newest first, by Drive's clock. */
  async function list() {
    const backups = [];
    let pageToken;
    do {
      const params = {
        spaces: FOLDER,
        q: "trashed=false",
        orderBy: "createdTime desc",
        fields: `nextPageToken,files(${FIELDS})`,
        pageToken,
      };
      const page = parse((await send({url: FILES, params})).data);
      // A hotspot's sign-in page must not pass for an empty folder.
      if (!Array.isArray(page?.files) && !page?.nextPageToken) throw new DriveError("busy");
      backups.push(...(page.files ?? []).map(metaOf));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return backups;
  }

  const urlOf = (fileId) => `${FILES}/${encodeURIComponent(fileId)}`;

  const download = async ({fileId, sizeBytes}) =>
    (await send({url: urlOf(fileId), params: {alt: "media"}, bytes: sizeBytes})).data;

  async function remove({fileId}) {
    await send({method: "DELETE", url: urlOf(fileId)}).catch((error) => {
      if (error.kind !== "missing") throw error;
    });
  }

  return {upload, list, download, remove};
}
