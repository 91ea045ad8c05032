import { StyleSheet } from 'react-native';

import { sizes } from '../theme';

export const layoutStyles = StyleSheet.create({
  /** Full width on a phone, and a centered column on a tablet. */
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});
