import type { FileDirectory, TransferOptions } from '@/adapters/files';
import type { Attachment, LocalMedia, Media } from '@/services/media';
import { RefusalError } from '@/services/messages';

interface AttachmentFilesOptions {
  directory: FileDirectory;
  createFileKey: () => string;
  uploadMedia: (media: LocalMedia, options?: TransferOptions) => Promise<Media>;
}

/** The files of unsent messages. A picker's own copy is in a cache that the system may empty. */
export class AttachmentFiles {
  private readonly uris = new Map<string, string>();

  constructor(private readonly options: AttachmentFilesOptions) {}

  async restoreFiles(): Promise<void> {
    const files = await this.options.directory.listFiles();
    files.forEach(({ name, uri }) => this.uris.set(name, uri));
  }

  getAttachmentUri({ fileKey }: Attachment): string | undefined {
    return this.uris.get(fileKey);
  }

  /** Call it before the message enters the outbox. */
  async storeAttachment({ uri, ...properties }: LocalMedia): Promise<Attachment> {
    // iOS chooses a player's decoder by the file extension.
    const extension = /\.\w{1,8}$/.exec(uri)?.[0] ?? '';
    const fileKey = this.options.createFileKey() + extension;
    const storedFile = await this.options.directory.copyFile(uri, fileKey);
    this.uris.set(fileKey, storedFile.uri);
    return { ...properties, fileKey, bytes: storedFile.bytes };
  }

  async uploadAttachment(attachment: Attachment, options?: TransferOptions): Promise<Media> {
    const uri = this.getAttachmentUri(attachment);
    if (!uri) throw new RefusalError('attachment_missing');
    return this.options.uploadMedia({ ...attachment, uri }, options);
  }

  /** Call it when the message leaves the outbox. */
  async releaseAttachment({ fileKey }: Pick<Attachment, 'fileKey'>): Promise<void> {
    this.uris.delete(fileKey);
    await this.options.directory.deleteFile(fileKey);
  }

  /** Never rejects: a file that cannot be deleted costs only space. */
  async deleteFilesExcept(fileKeys: string[]): Promise<void> {
    const unusedKeys = [...this.uris.keys()].filter((fileKey) => !fileKeys.includes(fileKey));
    await Promise.allSettled(unusedKeys.map((fileKey) => this.releaseAttachment({ fileKey })));
  }
}
