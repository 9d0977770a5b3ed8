import { createAction } from '@reduxjs/toolkit';

/**
 * Carries everything that one user action changes, so that it is stored whole or not at all.
 * Payload: `{ added, updated, removed, settings }`. The first three map a collection's name to
 * records; `settings` holds changed settings.
 */
export const recordsChanged = createAction('data/recordsChanged');

/** Payload: the pool's id. Every record of the pool is removed with it. */
export const poolDeleted = createAction('data/poolDeleted');

/** Payload: every collection and the settings. */
export const backupRestored = createAction('data/backupRestored');
