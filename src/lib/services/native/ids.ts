import { randomUUID } from 'expo-crypto';

import type { IdService } from '../types';

export const ids: IdService = { createUuid: () => randomUUID() };
