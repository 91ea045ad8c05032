import type { ReactElement } from 'react';

import { Screen } from '../../components';

export function CallingListScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
