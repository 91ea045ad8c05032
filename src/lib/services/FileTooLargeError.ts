export const MAX_TEXT_FILE_BYTES = 1024 * 1024;

export class FileTooLargeError extends Error {
  override name = 'FileTooLargeError';

  constructor(readonly sizeBytes: number) {
    super(`File size of ${sizeBytes} bytes exceeds the limit of ${MAX_TEXT_FILE_BYTES} bytes`);
  }
}
