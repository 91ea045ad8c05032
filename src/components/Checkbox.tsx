import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckIndicator } from './CheckIndicator';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** A completion circle without a visible label. */
export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckIndicator isChecked={isChecked} shape="circle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
});
