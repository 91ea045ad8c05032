import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** A person's initials in a decorative circle. */
export function Avatar({ name, size = 36 }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="title"
        tint="person"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.52 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tints.person.background,
  },
}));
