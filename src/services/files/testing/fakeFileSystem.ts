// expo-file-system in memory, with the calls that the app makes.
export const fakeFiles = new Map<string, string>();
const folders = new Set<string>();

type Part = string | { uri: string };
const join = (parts: Part[]) => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').pop();
  }
  create({ overwrite = false } = {}) {
    if (fakeFiles.has(this.uri) && !overwrite) throw new Error('The file exists');
    fakeFiles.set(this.uri, '');
  }
  async write(text: string) {
    fakeFiles.set(this.uri, text);
  }
  async text() {
    return fakeFiles.get(this.uri) ?? Promise.reject(new Error('No such file'));
  }
  async bytes() {
    return new Uint8Array(Buffer.from(await this.text()));
  }
  async move(to: File) {
    fakeFiles.set(to.uri, await this.text());
    this.delete();
    this.uri = to.uri;
  }
  delete() {
    if (!fakeFiles.delete(this.uri)) throw new Error('No such file');
  }
}

export class Directory {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create() {
    folders.add(this.uri);
  }
  static async pickDirectoryAsync() {
    return new Directory('file:///card');
  }
  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }
  list() {
    return [...fakeFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
