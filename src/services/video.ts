import type { ClipOrigin } from '../domain/video/picker';
import type { MediaSigner, UploadDescriptor } from '../domain/video/media';
import type { ClipContentType } from '../domain/video/schemas';

export interface MediaFile extends Omit<UploadDescriptor, 'key'> {
  uri: string;
}

/** Receives the sent fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface MediaStore {
  /** Rejects when `signal` aborts. A rejected call leaves no partial object. */
  put(
    key: string,
    file: MediaFile,
    onProgress: ProgressListener,
    signal?: AbortSignal,
  ): Promise<void>;
  /** The URL can expire. Each call returns a current one. */
  getUrl(key: string): Promise<string>;
  /** Succeeds for a missing object. */
  delete(key: string): Promise<void>;
}

/** Streams `file` as the body of a PUT. Resolves to the status code; rejects without a response. */
export type FileUploader = (
  url: string,
  file: MediaFile,
  onProgress: ProgressListener,
) => { response: Promise<number>; cancelUpload(): void };

export interface PickedClip {
  /** A temporary file. */
  uri: string;
  contentType: ClipContentType;
}

export interface VideoPicker {
  /** Resolves to null if the user cancels. */
  pickClip(origin: ClipOrigin): Promise<PickedClip | null>;
}

export interface StoredFile {
  uri: string;
  byteCount: number;
}

/** The app's private files. A path is relative, because the iOS container moves with each update. */
export interface FileStore {
  findFile(path: string): Promise<StoredFile | null>;
  /** Moves the temporary file at `uri` to `path`. */
  moveFile(uri: string, path: string): Promise<StoredFile>;
  /** A failed download leaves no file at `path`. */
  downloadFile(url: string, path: string): Promise<StoredFile>;
  /** The range must lie inside the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Overwrites bytes in place. The file's `uri` can change. */
  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  listFiles(directory: string): Promise<{ name: string; modifiedAt: number }[]>;
  /** Removes a file or a directory, and succeeds if there is none. */
  removePath(path: string): Promise<void>;
}

export interface ThumbnailRenderer {
  /** Resolves to the URI of a temporary JPEG. Rejects if this device cannot decode the clip. */
  renderThumbnail(clipUri: string, atMs: number): Promise<string>;
}

export interface FileSharer {
  shareFile(file: MediaFile, fileName: string): Promise<void>;
  /** Removes the copy that the last `shareFile` left for the receiving app. */
  removeSharedCopy(): Promise<void>;
}

export interface VideoServices {
  videoPicker: VideoPicker;
  files: FileStore;
  thumbnails: ThumbnailRenderer;
  fileSharer: FileSharer;
  createMediaStore(signer: MediaSigner): MediaStore;
}
