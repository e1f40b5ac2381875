/**
 * The spec's in-memory Drive client. `failures[method]` makes a method reject, and `during[method]`
 * runs once after its work is done but before it answers. It refers to nothing outside itself, so
 * that the browser tests can put it on a page.
 */
export function createMemoryDrive() {
  const bytesOf = (text) => new TextEncoder().encode(text).length;
  let made = 0;
  const drive = {files: new Map(), failures: {}, during: {}, calls: []};

  drive.reset = () => {
    made = 0;
    Object.assign(drive, {files: new Map(), failures: {}, during: {}, calls: []});
  };

  drive.put = ({content, deviceName, tags}) => {
    const properties = Object.entries(tags);
    if (properties.length >= 30 || properties.some((pair) => bytesOf(pair.join("")) > 124)) {
      throw new Error("Drive's limits on properties are exceeded");
    }
    const createdAt = new Date().toISOString();
    const meta = {
      fileId: `file-${++made}`,
      createdAt,
      sizeBytes: bytesOf(content),
      deviceName,
      tags,
    };
    drive.files.set(meta.fileId, {meta, content});
    return meta;
  };

  const methods = {
    signIn: () => true,
    signOut: () => {},
    upload: drive.put,
    list: () => [...drive.files.values()].map(({meta}) => meta).reverse(),
    download: ({fileId}) => drive.files.get(fileId).content,
    remove: ({fileId}) => drive.files.delete(fileId),
  };
  for (const [name, method] of Object.entries(methods)) {
    drive[name] = async (argument) => {
      drive.calls.push(name);
      if (drive.failures[name]) throw drive.failures[name];
      const result = method(argument);
      const interruption = drive.during[name];
      delete drive.during[name];
      await interruption?.();
      return result;
    };
  }
  return drive;
}
