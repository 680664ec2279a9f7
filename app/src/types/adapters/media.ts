import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

/** A cancelled picker gives "picked" with no URIs. */
export type ImagePickResult = { kind: 'picked'; uris: string[] } | { kind: 'permissionDenied' };

export interface ImagePicker {
  pickLibraryImages(selectionLimit: number): Promise<ImagePickResult>;
  takePhoto(): Promise<ImagePickResult>;
  /** Images picked while Android had ended the process. Readable once. */
  getPendingImageUris(): Promise<string[]>;
}

/** A decoded image with its EXIF orientation applied. */
export interface DecodedImage extends PixelSize {
  /** Writes a temporary JPEG without metadata and returns its URI. quality is 0 to 1. */
  saveJpeg(size: PixelSize, quality: number): Promise<string>;
  releaseMemory(): void;
}

export interface ImageDecoder {
  /** Rejects when the file is not a readable image. */
  decodeImage(uri: string): Promise<DecodedImage>;
}

export interface ViewCapture {
  /** Writes the view as a temporary PNG of exactly this size and returns its URI. */
  capturePng(viewRef: RefObject<View | null>, size: PixelSize): Promise<string>;
}

/** Each call opens the system share sheet and resolves when it closes. */
export interface Sharing {
  sharePng(uri: string, dialogTitle: string): Promise<void>;
  shareZip(content: Uint8Array, fileName: string, dialogTitle: string): Promise<void>;
}
