// Drive's REST API on a loopback port, written from Google's guides. It has never been compared
// with the real service.
import {createServer} from "node:http";

const MULTIPART_LIMIT = 5 * 1000 * 1000;
const PIECE_UNIT = 256 * 1024;

export const failure = (code, reason, message = reason) => ({
  status: code,
  body: {error: {code, message, errors: [{domain: "global", reason, message}]}},
});

function partsOf(body, type) {
  const boundary = /^multipart\/related; boundary=(.+)$/.exec(type)?.[1];
  const pieces = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (pieces.length !== 4 || pieces[3] !== "--") return [];
  return pieces.slice(1, 3).map((part) => part.slice(part.indexOf("\r\n\r\n") + 4));
}

/**
 * Each request first takes an entry from `script`, if there is one: an answer, "drop", "hang",
 * "cut" (half of the real answer), or null for the real answer.
 */
export async function startDriveServer() {
  const drive = {files: [], requests: [], script: [], token: "valid", pageSize: 100};
  const sessions = [];

  const describe = (file, fields) =>
    Object.fromEntries(
      Object.entries(file).filter(([key]) => (fields ?? "id,name").split(/[,()]/).includes(key)),
    );

  function store({name, parents, appProperties = {}}, content, fields) {
    if (parents?.[0] !== "appDataFolder") return failure(403, "insufficientPermissions");
    if (Object.entries(appProperties).some((pair) => Buffer.byteLength(pair.join("")) > 124)) {
      return failure(403, "propertyLengthLimitExceeded");
    }
    const [id, createdTime] = [`id-${drive.requests.length}`, new Date().toISOString()];
    const file = {id, name, createdTime, appProperties, content, size: `${content.length}`};
    drive.files.push(file);
    return {body: describe(file, fields)};
  }

  function list({spaces, orderBy, fields, pageToken = "0"}) {
    const files = spaces === "appDataFolder" ? [...drive.files] : [];
    if (orderBy === "createdTime desc") files.reverse();
    const end = Number(pageToken) + drive.pageSize;
    const page = files.slice(Number(pageToken), end).map((file) => describe(file, fields));
    const more = end < files.length && fields?.includes("nextPageToken");
    return {body: {files: page, ...(more && {nextPageToken: `${end}`})}};
  }

  function putPiece(session, range, piece) {
    const [first, last, total] = range.match(/\d+/g).map(Number);
    const fits = first === session.content.length && last - first + 1 === piece.length;
    if (!fits || (last + 1 < total && piece.length % PIECE_UNIT)) return failure(400, "badRequest");
    // Drive is free to keep less than it was sent.
    const kept = first === 0 ? piece.subarray(0, -PIECE_UNIT) : piece;
    session.content = Buffer.concat([session.content, kept]);
    if (session.content.length === total) {
      return store(session.metadata, session.content, session.fields);
    }
    return {status: 308, headers: {Range: `bytes=0-${session.content.length - 1}`}};
  }

  function answer({method, path, query, headers, body}) {
    if (headers.authorization !== `Bearer ${drive.token}`) return failure(401, "authError");
    if (path === "/upload/drive/v3/files") {
      if (method === "PUT")
        return putPiece(sessions[query.session], headers["content-range"], body);
      if (query.uploadType === "resumable") {
        sessions.push({metadata: JSON.parse(body), fields: query.fields, content: Buffer.alloc(0)});
        return {headers: {Location: `${drive.url}${path}?session=${sessions.length - 1}`}};
      }
      const [metadata, content] = partsOf(body, headers["content-type"]);
      if (!metadata || body.length > MULTIPART_LIMIT) return failure(400, "badRequest");
      return store(JSON.parse(metadata), Buffer.from(content), query.fields);
    }
    if (path === "/drive/v3/files") return list(query);
    const file = drive.files.find(({id}) => path === `/drive/v3/files/${id}`);
    if (!file) return failure(404, "notFound");
    if (method === "GET") return {body: query.alt === "media" ? file.content : describe(file)};
    drive.files = drive.files.filter((other) => other !== file);
    return {status: 204};
  }

  const server = createServer(async (request, response) => {
    const chunks = [];
    for await (const chunk of request) chunks.push(chunk);
    const [path, search] = request.url.split("?");
    const {method, headers} = request;
    const query = Object.fromEntries(new URLSearchParams(search));
    const received = {method, path, query, headers, body: Buffer.concat(chunks)};
    drive.requests.push(received);

    const scripted = drive.script.shift();
    if (scripted === "hang") return;
    if (scripted === "drop") return request.socket.destroy();
    const reply = scripted && scripted !== "cut" ? scripted : answer(received);
    const {status = 200, body = ""} = reply;
    const isRaw = typeof body === "string" || Buffer.isBuffer(body);
    const bytes = Buffer.from(isRaw ? body : JSON.stringify(body));
    response.writeHead(status, {...reply.headers, "Content-Length": bytes.length});
    if (scripted !== "cut") return response.end(bytes);
    response.write(bytes.subarray(0, bytes.length >> 1), () => request.socket.destroy());
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  drive.url = `http://127.0.0.1:${server.address().port}`;
  drive.close = () => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  };
  return drive;
}
