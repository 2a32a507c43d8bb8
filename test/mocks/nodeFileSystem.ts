/** The subset of expo-file-system's File and Directory that tests need, backed by node:fs. */
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

class Entry {
  readonly path: string;

  constructor(parent: string | Entry, name: string) {
    this.path = path.join(typeof parent === 'string' ? parent : parent.path, name);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path)}/`;
  }

  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error(`Directory ${this.path} already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  write(content: string, options?: { encoding: BufferEncoding }) {
    fs.writeFileSync(this.path, content, options);
  }
}
