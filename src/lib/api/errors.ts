import { i18n } from '../../locales';

/** `code` is the API's error code, or 'network' or 'timeout' when the API did not answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    readonly detail = '',
  ) {
    super(`The request failed with code "${code}" and status ${status}`);
    this.name = 'ApiError';
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the user's words for `error`. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown');
}

/** Looks `code` up in the `errors` object of each section's locale file. */
export function getErrorCodeMessage(code: string): string {
  const sections: Record<string, { errors?: Record<string, string> }> = i18n.getResourceBundle(
    i18n.language,
    'translation',
  );
  const messages = Object.values(sections).map((section) => section.errors?.[code]);
  return messages.find(Boolean) ?? i18n.t('sync.errors.unknown');
}
