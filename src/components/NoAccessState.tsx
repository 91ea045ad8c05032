import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

/** Says why the member may not open a screen or a record. */
export function NoAccessState(props: { title: string; message?: string }): ReactElement {
  return <EmptyState {...props} icon="lock-closed-outline" tint="neutral" />;
}
