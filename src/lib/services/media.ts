import type { ComponentType, Ref } from 'react';

/** A file on the device. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

/** `blocked` means that only the system settings can grant access. */
export type CameraPermission = 'granted' | 'undetermined' | 'blocked';

export interface CameraHandle {
  takePhoto(): Promise<LocalImage>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
}

export interface DatePickerProps {
  title: string;
  /** Dates are calendar dates, `YYYY-MM-DD`. */
  initialDate: string;
  maximumDate: string;
  /** Where the picker shows a calendar, it asks for the year first. */
  startsWithYear: boolean;
  isVisible: boolean;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export interface MediaService {
  /** Fills its parent with the camera's picture. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Returns a temporary copy of the chosen photo, or null if the user cancels. */
  pickImage(): Promise<LocalImage | null>;
  /** Returns a new JPEG file whose longer side is at most `maxSide` pixels. */
  resizeImage(image: LocalImage, maxSide: number): Promise<LocalFile>;
  /** Moves `file` to a directory that is emptied at launch, in case the app is killed with it. */
  moveToTemporaryDirectory(file: LocalFile): Promise<LocalFile>;
  deleteFile(uri: string): void;
  /** Returns what this platform's `FormData` accepts as the content of `file`. */
  createFormPart(file: LocalFile): Promise<Blob>;
}
