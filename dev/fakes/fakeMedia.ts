import type {
  DecodedImage,
  ImageDecoder,
  ImagePicker,
  ImagePickResult,
  PixelSize,
  Sharing,
  ViewCapture,
} from '../../app/src/types/adapters/media';
import type { FakeFileStore } from './fakeFileStore';

export class FakeImagePicker implements ImagePicker {
  /** The argument of each pickLibraryImages call. */
  readonly selectionLimits: number[] = [];
  pendingImageUris: string[] = [];
  private readonly queuedResults: (ImagePickResult | Promise<ImagePickResult>)[] = [];

  /** Library and camera share the queue. With an empty queue, the picker is cancelled. */
  queueResult(result: ImagePickResult | Promise<ImagePickResult>): void {
    this.queuedResults.push(result);
  }

  pickLibraryImages(selectionLimit: number): Promise<ImagePickResult> {
    this.selectionLimits.push(selectionLimit);
    return this.dequeueResult();
  }

  takePhoto(): Promise<ImagePickResult> {
    return this.dequeueResult();
  }

  async getPendingImageUris(): Promise<string[]> {
    return this.pendingImageUris.splice(0);
  }

  private async dequeueResult(): Promise<ImagePickResult> {
    return this.queuedResults.shift() ?? { kind: 'picked', uris: [] };
  }
}

const DEFAULT_IMAGE_SIZE: PixelSize = { width: 4032, height: 3024 };

export class FakeImageDecoder implements ImageDecoder {
  /** Image sizes by URI, in place of DEFAULT_IMAGE_SIZE. A pending promise delays decoding. */
  readonly imageSizes = new Map<string, PixelSize | Promise<PixelSize>>();
  readonly unreadableUris = new Set<string>();
  readonly savedJpegs: { sourceUri: string; size: PixelSize; quality: number }[] = [];
  unreleasedImageCount = 0;

  constructor(private readonly fileStore: FakeFileStore) {}

  async decodeImage(uri: string): Promise<DecodedImage> {
    if (this.unreadableUris.has(uri)) throw new Error(`Cannot decode the image at ${uri}`);
    const imageSize = await (this.imageSizes.get(uri) ?? DEFAULT_IMAGE_SIZE);
    this.unreleasedImageCount += 1;
    return {
      ...imageSize,
      saveJpeg: async (size, quality) => {
        this.savedJpegs.push({ sourceUri: uri, size, quality });
        return this.fileStore.createTemporaryFile(`JPEG ${size.width}x${size.height} of ${uri}`);
      },
      releaseMemory: () => {
        this.unreleasedImageCount -= 1;
      },
    };
  }
}

export class FakeViewCapture implements ViewCapture {
  readonly capturedSizes: PixelSize[] = [];

  async capturePng(_viewRef: unknown, size: PixelSize): Promise<string> {
    this.capturedSizes.push(size);
    return `file:///cache/capture-${this.capturedSizes.length}.png`;
  }
}

export class FakeSharing implements Sharing {
  readonly sharedPngUris: string[] = [];
  readonly sharedZips: { content: Uint8Array; fileName: string }[] = [];

  async sharePng(uri: string): Promise<void> {
    this.sharedPngUris.push(uri);
  }

  async shareZip(content: Uint8Array, fileName: string): Promise<void> {
    this.sharedZips.push({ content, fileName });
  }
}
