import axios from 'axios';
import { readFileSync } from 'node:fs';

import type { FileDirectory, FileSystem, NamedFile, TransferRequest } from '@/adapters/files';
import { createDownloadError } from '@/services/media';

import { buildMultipartBody, getDemoFilePath } from '../e2e/harness/media';

const REQUEST_OPTIONS = { adapter: 'http', proxy: false, validateStatus: null } as const;

/** Keeps files in memory, and transfers them to and from the real server. */
export class FakeFiles implements FileSystem {
  readonly contents = new Map<string, Buffer>();
  readonly downloadedUrls: string[] = [];
  readonly sharedFiles: NamedFile[] = [];
  readonly openedFiles: NamedFile[] = [];

  /** Adds a file as a picker would, and returns its URI. */
  addPickedFile(name: string, content: Buffer): string {
    const uri = `file:///picked/${name}`;
    this.contents.set(uri, content);
    return uri;
  }

  addDemoFile(name: string): string {
    return this.addPickedFile(name, readFileSync(getDemoFilePath(name)));
  }

  listUris(prefix = 'file:///'): string[] {
    return [...this.contents.keys()].filter((uri) => uri.startsWith(prefix));
  }

  openDirectory(area: string, directoryName: string): FileDirectory {
    const prefix = `file:///${area}/${directoryName}/`;
    const describeFile = (uri: string) => ({
      uri,
      name: uri.slice(prefix.length),
      bytes: this.readFile(uri).length,
      modifiedAt: 0,
    });
    const writeFile = (name: string, content: Buffer) => {
      this.contents.set(prefix + name, content);
      return describeFile(prefix + name);
    };
    return {
      listFiles: async () => this.listUris(prefix).map(describeFile),
      hasFile: async (name) => this.contents.has(prefix + name),
      copyFile: async (sourceUri, name) => writeFile(name, this.readFile(sourceUri)),
      downloadFile: async (request, name) => writeFile(name, await this.fetchContent(request)),
      deleteFile: async (name) => void this.contents.delete(prefix + name),
      deleteAllFiles: async () => this.deleteFiles(prefix),
    };
  }

  async fetchContent({ url, headers, signal }: TransferRequest): Promise<Buffer> {
    this.downloadedUrls.push(url);
    const options = { ...REQUEST_OPTIONS, headers, signal, responseType: 'arraybuffer' } as const;
    const { status, data } = await axios.get(url, options);
    if (status !== 200) throw createDownloadError(status);
    return data;
  }

  async uploadFile({ url, headers, signal }: TransferRequest, uri: string) {
    const multipart = buildMultipartBody(this.readFile(uri));
    const { status, data } = await axios.put(url, multipart.body, {
      ...REQUEST_OPTIONS,
      headers: { ...headers, ...multipart.headers },
      signal,
      responseType: 'text',
    });
    return { status, body: data };
  }

  getFileSize = async (uri: string) => this.readFile(uri).length;
  shareFile = async (file: NamedFile) => void this.sharedFiles.push(file);
  openFile = async (file: NamedFile) => void this.openedFiles.push(file);
  deleteTemporaryFiles = async () => this.deleteFiles('file:///picked/');

  private deleteFiles(prefix: string): void {
    this.listUris(prefix).forEach((uri) => this.contents.delete(uri));
  }

  private readFile(uri: string): Buffer {
    const content = this.contents.get(uri);
    if (!content) throw new Error(`No file exists at ${uri}`);
    return content;
  }
}
