import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mutation } from '../api/endpoints';

/** Confirmed mutations stay applied to cached responses that predate them, up to this many. */
const MAX_CONFIRMED_COUNT = 500;

export interface MutationDescription {
  /** What the user did, in their words. */
  label: string;
  /** What they typed, shown to them if the server refuses the edit. */
  text?: string;
}

export interface QueuedMutation extends MutationDescription {
  /** Also the request's idempotency key. */
  id: string;
  mutation: Mutation;
}

export interface RefusedMutation extends QueuedMutation {
  errorCode: string;
}

export interface CachedQuery {
  queryKey: readonly unknown[];
  data: unknown;
  updatedAt: number;
}

export const confirmMutation = createAction<QueuedMutation>('confirmMutation');

/** The user's own edits. This state outlives sign-out. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { pending: [] as QueuedMutation[], refused: [] as RefusedMutation[] },
  reducers: {
    addMutation(state, { payload }: PayloadAction<QueuedMutation>) {
      state.pending.push(payload);
    },
    refuseMutation(state, { payload }: PayloadAction<RefusedMutation>) {
      state.pending = state.pending.filter(({ id }) => id !== payload.id);
      state.refused.push(payload);
    },
    dismissRefusal(state, { payload: mutationId }: PayloadAction<string>) {
      state.refused = state.refused.filter(({ id }) => id !== mutationId);
    },
  },
  extraReducers(builder) {
    builder.addCase(confirmMutation, (state, { payload }) => {
      state.pending = state.pending.filter(({ id }) => id !== payload.id);
    });
  },
});

/** Copies of server data. This state is deleted at sign-out. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: {
    queries: [] as CachedQuery[],
    confirmed: [] as { sequence: number; mutation: Mutation }[],
    lastSequence: 0,
  },
  reducers: {
    replaceQueries: (state, { payload: queries }: PayloadAction<CachedQuery[]>) => ({ ...state, queries }),
    clearConfirmed(state) {
      state.confirmed = [];
    },
  },
  extraReducers(builder) {
    builder.addCase(confirmMutation, (state, { payload: { mutation } }) => {
      state.lastSequence += 1;
      state.confirmed = [...state.confirmed, { sequence: state.lastSequence, mutation }].slice(
        -MAX_CONFIRMED_COUNT,
      );
    });
  },
});

export const statusSlice = createSlice({
  name: 'status',
  initialState: { isQueueStalled: false, hasStorageError: false },
  reducers: {
    setQueueStalled(state, { payload }: PayloadAction<boolean>) {
      state.isQueueStalled = payload;
    },
    setStorageError(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageError = payload;
    },
  },
});
