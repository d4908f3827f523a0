import { createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { applyChanges } from '@/domain/changes';
import type { ChangeSet } from '@/domain/changes';
import { NO_RECORDS } from '@/domain/records';
import type { Records } from '@/domain/records';
import { loaded } from './session';

export const committed = createAction<ChangeSet>('records/committed');

/** The mirror of the database. A plain reducer, because Immer would walk and freeze every table on each change. */
export function recordsReducer(records: Records = NO_RECORDS, action: UnknownAction): Records {
  if (loaded.match(action)) return action.payload.records;
  return committed.match(action) ? applyChanges(records, action.payload) : records;
}
