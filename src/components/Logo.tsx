import type { ReactElement } from 'react';
import { Image } from 'react-native';

const logoSource = require('../../assets/logo.png');

/** The decorative Councilbook mark. */
export function Logo({ size = 30 }: { size?: number }): ReactElement {
  return <Image aria-hidden source={logoSource} style={{ width: size, height: size }} />;
}
