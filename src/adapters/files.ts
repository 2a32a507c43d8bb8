export interface StoredFile {
  name: string;
  uri: string;
  bytes: number;
  modifiedAt: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface TransferRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
}

/** A flat directory. A file appears under its name only when it is complete. */
export interface FileDirectory {
  listFiles(): Promise<StoredFile[]>;
  hasFile(name: string): Promise<boolean>;
  copyFile(sourceUri: string, name: string): Promise<StoredFile>;
  /** Rejects with an ApiError if the server refuses the request. */
  downloadFile(request: TransferRequest, name: string): Promise<StoredFile>;
  deleteFile(name: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface NamedFile {
  uri: string;
  fileName: string;
  mime: string;
}

export interface FileSystem {
  /** The operating system may empty a `cache` directory, and never a `document` directory. */
  openDirectory(area: 'cache' | 'document', name: string): FileDirectory;
  getFileSize(uri: string): Promise<number>;
  /** Sends a PUT with the file as the multipart part `file`. Rejects only without a response. */
  uploadFile(request: TransferRequest, uri: string): Promise<{ status: number; body: string }>;
  shareFile(file: NamedFile): Promise<void>;
  openFile(file: NamedFile): Promise<void>;
  /** Deletes the copies that picking, compressing and sharing have made. */
  deleteTemporaryFiles(): Promise<void>;
}
