import type { ReactElement } from 'react';

import { Screen } from '../../components';

export function ActionListScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
