export type DownloadOptions = {
  /** Aborting rejects the download and keeps its received part for the next call to resume. */
  signal?: AbortSignal;
  /** `totalBytes` is -1 if the server sent no length. */
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
};

/** Files that outlive the app's process. Every `path` is relative and separated by slashes. */
export type FileStorage = {
  /** The file exists at `path` only once it is complete. Run one download per `path` at a time. */
  downloadFile: (url: string, path: string, options?: DownloadOptions) => Promise<void>;
  /** Returns a URI that an image view or a player can load, or null if there is no such file. */
  getFileUri: (path: string) => string | null;
  readText: (path: string) => Promise<string>;
  /** Returns 0 if there is no such file. */
  getFileSize: (path: string) => number;
  /** Includes subdirectories and paused downloads. Returns 0 if there is no such directory. */
  getDirectorySize: (path: string) => number;
  getAvailableBytes: () => number;
  /** Also discards a paused download. A missing file is not an error. */
  deleteFile: (path: string) => Promise<void>;
  /** A missing directory is not an error. */
  deleteDirectory: (path: string) => Promise<void>;
};
