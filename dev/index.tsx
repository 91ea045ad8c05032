/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw on import in a browser. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browserEntry');
} else {
  // The production entry, which reads the development API's address from dev/app.config.ts.
  require('../index');
}
