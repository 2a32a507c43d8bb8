import type { FileDirectory, StoredFile, TransferRequest } from '@/adapters/files';
import { ApiError } from '@/services/http';
import type { MediaReference, MediaVariant } from '@/services/media';

export const MAX_CACHE_BYTES = 500 * 1024 * 1024;
// The directory is listed at each start.
const MAX_CACHE_FILE_COUNT = 2000;
const PROGRESS_STEP_COUNT = 50;

// iOS chooses a player's decoder by the file extension.
const PLAYER_EXTENSIONS: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
};

export type MediaFileState =
  | { status: 'absent' | 'cancelled' }
  | { status: 'downloading'; progress: number }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; errorCode: string };

const ABSENT_STATE: MediaFileState = { status: 'absent' };
const REMOVED_STATE: MediaFileState = { status: 'failed', errorCode: 'not_found' };

interface MediaFile {
  /** The name in the cache directory. It starts with `mediaId`. */
  name: string;
  mediaId: string;
  variant: MediaVariant;
}

export function getMediaFile(media: MediaReference, variant: MediaVariant): MediaFile {
  const extension = variant === 'content' && PLAYER_EXTENSIONS[media.mime ?? ''];
  return { name: `${media.id}.${extension || variant}`, mediaId: media.id, variant };
}

interface Download {
  file: MediaFile;
  controller: AbortController;
}

interface MediaCacheOptions {
  directory: FileDirectory;
  buildRequest: (file: MediaFile) => TransferRequest;
  maxBytes?: number;
}

/** One account's downloaded media. The least recently used files are deleted to keep the bound. */
export class MediaCache {
  /** In order of use, the least recent first. */
  private readonly storedFiles = new Map<string, StoredFile>();
  private readonly states = new Map<string, MediaFileState>();
  private readonly downloads = new Map<string, Download>();
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly sizeListeners = new Set<() => void>();
  private isPaused = false;
  private isClosed = false;

  constructor(private readonly options: MediaCacheOptions) {}

  async restoreFiles(): Promise<void> {
    const files = await this.options.directory.listFiles();
    files.sort((first, second) => first.modifiedAt - second.modifiedAt);
    files.forEach((file) => this.registerFile(file));
  }

  getState(name: string): MediaFileState {
    return this.states.get(name) ?? ABSENT_STATE;
  }

  listMediaIds(): string[] {
    return [...new Set([...this.storedFiles.keys()].map((name) => name.replace(/\..*/, '')))];
  }

  getTotalBytes(): number {
    return [...this.storedFiles.values()].reduce((total, file) => total + file.bytes, 0);
  }

  subscribeToTotalBytes(listener: () => void): () => void {
    this.sizeListeners.add(listener);
    return () => void this.sizeListeners.delete(listener);
  }

  /** A file with a subscriber is on screen, and is not evicted. */
  subscribe(name: string, listener: () => void): () => void {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener));
    const storedFile = this.storedFiles.get(name);
    if (storedFile) {
      this.storedFiles.delete(name);
      this.storedFiles.set(name, storedFile);
      void this.forgetIfMissing(storedFile);
    }

    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      this.listeners.delete(name);
      if (this.getState(name).status === 'failed') this.states.delete(name);
    };
  }

  startDownload(file: MediaFile): void {
    if (this.isClosed || this.storedFiles.has(file.name) || this.downloads.has(file.name)) return;
    void this.runDownload(file);
  }

  cancelDownload(name: string): void {
    if (this.abortDownload(name)) this.setState(name, { status: 'cancelled' });
  }

  /** Pausing stops every transfer, and resuming starts each one again. */
  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    for (const { file, controller } of [...this.downloads.values()]) {
      if (isPaused) controller.abort();
      else void this.runDownload(file);
    }
  }

  /** Makes failed files absent again, so that those on screen download automatically. */
  resetFailures(): void {
    for (const [name, state] of [...this.states]) {
      if (state.status === 'failed') this.setState(name, ABSENT_STATE);
    }
  }

  /** Stores a file that this device has uploaded, which saves downloading it. */
  async addFile(name: string, sourceUri: string): Promise<void> {
    const storedFile = await this.options.directory.copyFile(sourceUri, name);
    if (this.isClosed) return this.options.directory.deleteFile(name);
    this.registerFile(storedFile);
    await this.evictFiles();
  }

  /** Deletes every file of content that was deleted or may no longer be shown. */
  async removeMedia(mediaIds: string[]): Promise<void> {
    const names = [...this.states.keys()].filter((name) =>
      mediaIds.some((mediaId) => name.startsWith(mediaId)),
    );
    // A file on screen shows as unavailable. Any other may become visible, and download, again.
    const getNextState = (name: string) =>
      this.listeners.has(name) ? REMOVED_STATE : ABSENT_STATE;
    await Promise.allSettled(names.map((name) => this.deleteFile(name, getNextState(name))));
  }

  async clearFiles(): Promise<void> {
    await Promise.all([...this.storedFiles.keys()].map((name) => this.deleteFile(name)));
  }

  close(): void {
    this.isClosed = true;
    [...this.downloads.keys()].forEach((name) => this.abortDownload(name));
  }

  private async runDownload(file: MediaFile): Promise<void> {
    const { name } = file;
    const controller = new AbortController();
    const { signal } = controller;
    this.downloads.set(name, { file, controller });
    this.setState(name, { status: 'downloading', progress: 0 });
    if (this.isPaused) return;

    const onProgress = (progress: number) => signal.aborted || this.setProgress(name, progress);
    try {
      const request = { ...this.options.buildRequest(file), signal, onProgress };
      const storedFile = await this.options.directory.downloadFile(request, name);
      if (signal.aborted) return await this.deleteAbortedFile(name);
      this.downloads.delete(name);
      this.registerFile(storedFile);
    } catch (error) {
      if (signal.aborted) return;
      this.downloads.delete(name);
      const errorCode = error instanceof ApiError ? error.code : 'network';
      this.setState(name, { status: 'failed', errorCode });
    }
    await this.evictFiles();
  }

  /** A transfer can complete although it was aborted. A later download may own the name by now. */
  private async deleteAbortedFile(name: string): Promise<void> {
    if (this.downloads.has(name) || this.storedFiles.has(name)) return;
    await this.options.directory.deleteFile(name);
  }

  /** Android empties a cache directory while the app runs, as does "Clear cache" in its settings. */
  private async forgetIfMissing(file: StoredFile): Promise<void> {
    const exists = await this.options.directory.hasFile(file.name).catch(() => true);
    if (exists || this.storedFiles.get(file.name) !== file) return;
    this.storedFiles.delete(file.name);
    this.setState(file.name, ABSENT_STATE);
  }

  private abortDownload(name: string): boolean {
    this.downloads.get(name)?.controller.abort();
    return this.downloads.delete(name);
  }

  private registerFile(file: StoredFile): void {
    this.storedFiles.set(file.name, file);
    this.setState(file.name, { status: 'ready', uri: file.uri });
  }

  private async deleteFile(name: string, nextState = ABSENT_STATE): Promise<void> {
    this.abortDownload(name);
    this.storedFiles.delete(name);
    const deletion = this.options.directory.deleteFile(name);
    this.setState(name, nextState);
    await deletion;
  }

  private async evictFiles(): Promise<void> {
    const { maxBytes = MAX_CACHE_BYTES } = this.options;
    let totalBytes = this.getTotalBytes();
    const deletions = [];
    for (const { name, bytes } of this.storedFiles.values()) {
      if (totalBytes <= maxBytes && this.storedFiles.size <= MAX_CACHE_FILE_COUNT) break;
      if (this.listeners.has(name)) continue;
      totalBytes -= bytes;
      deletions.push(this.deleteFile(name));
    }
    await Promise.allSettled(deletions);
  }

  private setProgress(name: string, exactProgress: number): void {
    const state = this.getState(name);
    const progress = Math.floor(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (state.status === 'downloading' && progress > state.progress && progress <= 1) {
      this.setState(name, { status: 'downloading', progress });
    }
  }

  private setState(name: string, state: MediaFileState): void {
    if (state === ABSENT_STATE) this.states.delete(name);
    else this.states.set(name, state);
    this.listeners.get(name)?.forEach((listener) => listener());
    this.sizeListeners.forEach((listener) => listener());
  }
}
