import { createSlice } from '@reduxjs/toolkit';

/** A counter. Every query is outdated when it changes: after a write, a push, a reconnect or a foreground. */
export const invalidationSlice = createSlice({
  name: 'invalidationCount',
  initialState: 0,
  reducers: { invalidateQueries: (count) => count + 1 },
});

export const { invalidateQueries } = invalidationSlice.actions;

/** Counts the actions that the server refused because their preview was outdated. */
export const previewRefusalSlice = createSlice({
  name: 'previewRefusalCount',
  initialState: 0,
  reducers: { recordPreviewRefusal: (count) => count + 1 },
});

export const { recordPreviewRefusal } = previewRefusalSlice.actions;
