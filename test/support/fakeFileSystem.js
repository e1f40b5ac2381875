// expo-file-system's classes over a Map from URI to Buffer.
export const files = new Map();

/**
 * `free` is the room left, in bytes: a write past it leaves a cut-off file and throws. `onChange` is
 * called before every change of a file, and may throw to stop it.
 */
export const disk = {
  free: Infinity,
  onChange: null,
  reset: () => Object.assign(disk, {free: Infinity, onChange: null}),
};

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  create() {}
  contents() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents().length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    this.contents().forEach((uri) => new File(uri).delete());
  }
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
    const bytes = Buffer.from(content, encoding);
    // A write is not atomic: it empties the file first.
    this.replaceWith(Buffer.alloc(0));
    const fitting = bytes.subarray(0, Math.min(bytes.length, disk.free));
    this.replaceWith(fitting);
    if (fitting.length < bytes.length) throw new Error("ENOSPC (No space left on device)");
  }
  replaceWith(bytes) {
    disk.onChange?.(this.uri);
    disk.free += this.size - (bytes?.length ?? 0);
    if (bytes) files.set(this.uri, bytes);
    else files.delete(this.uri);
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
    this.replaceWith(null);
  }
  async move(target, {overwrite} = {}) {
    if (target.exists && !overwrite) throw new Error("The destination exists");
    const bytes = this.content();
    if (target.exists) target.delete();
    disk.onChange?.(target.uri);
    files.set(target.uri, bytes);
    files.delete(this.uri);
    this.uri = target.uri;
  }
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};
