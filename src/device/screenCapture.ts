/** `screen` is the whole display. `app` is this app only, and yields no frame in the background. */
export type CaptureScope = 'screen' | 'app';

/** `cancelled` means that stopCapture() was called before capture started. */
export type CaptureStartResult = 'started' | 'denied' | 'cancelled';

/** The text of the Android foreground service notification. */
export interface NotificationLabels {
  channelName: string;
  title: string;
  body: string;
  stopAction: string;
}

export interface FrameOptions {
  /** The limit for the long edge, in pixels. A smaller source is not enlarged. */
  maxDimension: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
  chunkWidth: number;
  chunkHeight: number;
}

export interface CapturedFrame {
  width: number;
  height: number;
  /** A row-major grid of base64 JPEGs, upright and in sRGB. The last column and row are clamped to the frame. */
  chunks: string[];
}

/** Obtains system consent, holds the newest image and encodes it on request. The caller owns pacing. */
export interface ScreenCapture {
  readonly captureScope: CaptureScope;
  /** Shows the system dialog where the OS requires one. Rejects only on a fault. */
  startCapture(notificationLabels: NotificationLabels): Promise<CaptureStartResult>;
  /** Resolves null before the first image, and when neither the screen nor `options` changed. */
  captureFrame(options: FrameOptions): Promise<CapturedFrame | null>;
  /** Idempotent and safe in any state. Settles a pending startCapture(). */
  stopCapture(): Promise<void>;
  /**
   * Calls `listener` when the student or the system ends capture, or captureFrame() was not called for 20 s.
   * Returns a function that removes the listener.
   */
  addEndListener(listener: () => void): () => void;
}
