import type { ReactElement } from 'react';

import { Screen } from '../../components';

export function SearchScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
