import { createStore, useStore } from 'zustand';
import { INITIAL_SURVEYS_STATE, type SurveysState } from '../stores/surveyStore';
import { createSyncStore, type SyncState } from '../stores/syncStore';
import { useServices } from './useServices';

// A screen renders once more after sign-out, before the navigator unmounts it.
const SIGNED_OUT_SURVEY_STORE = createStore(() => INITIAL_SURVEYS_STATE);
const SIGNED_OUT_SYNC_STORE = createSyncStore();

export function useSurveysState<Value>(selectValue: (state: SurveysState) => Value): Value {
  const { scope } = useStore(useServices().scopeStore);
  return useStore(scope?.surveyStore.store ?? SIGNED_OUT_SURVEY_STORE, selectValue);
}

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  const { scope } = useStore(useServices().scopeStore);
  return useStore(scope?.syncStore ?? SIGNED_OUT_SYNC_STORE, selectValue);
}
