import type { ReactElement } from 'react';

import { getErrorMessage } from '../lib/api/errors';
import { Notice } from './Notice';

/** A failed save in the user's words; nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tint="danger" message={getErrorMessage(error)} /> : null;
}
