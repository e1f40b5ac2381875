// expo-file-system's classes over a Map from URI to Buffer.
export const files = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  create() {}
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  content() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return files.get(this.uri);
  }
  write(content, {encoding} = {}) {
    files.set(this.uri, Buffer.from(content, encoding));
  }
  async text() {
    return this.content().toString();
  }
  async base64() {
    return this.content().toString("base64");
  }
  async bytes() {
    return new Uint8Array(this.content());
  }
  delete() {
    this.content();
    files.delete(this.uri);
  }
  async move(target, {overwrite} = {}) {
    if (target.exists && !overwrite) throw new Error("The destination exists");
    files.set(target.uri, this.content());
    this.delete();
    this.uri = target.uri;
  }
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};
