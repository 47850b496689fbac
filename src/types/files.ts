export type FileKind = 'photo' | 'pdf';

/** A file that the customer has chosen. Nothing is kept until it has been found acceptable. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** False if the phone's picker gave a kind of file that was not asked for, as some on Android do. */
  isKindAsked: boolean;
  /** A temporary copy. */
  uri: string;
}

/**
 * Files in the app's private storage, where they outlast a restart. Save a file's name and never its
 * uri, because iOS moves the app's folders when it is updated.
 */
export interface Files {
  /** Opens the phone's own picker. Null means that the customer backed out. */
  pick(kind: FileKind): Promise<PickedFile | null>;
  /** Takes over a picked file or a new photo, and gives the name that it is kept under. */
  keep(uri: string): Promise<string>;
  /** Rejects if the file is gone. */
  uriOf(fileName: string): Promise<string>;
  remove(fileName: string): Promise<void>;
  /** Deletes every file kept, and every photo taken. */
  clear(): Promise<void>;
}
