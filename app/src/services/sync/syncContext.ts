import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient, ApiConnection } from '../../lib/api/apiClient';
import type { Clock } from '../../lib/clock';
import type { SessionStore } from '../../stores/sessionStore';
import type { SurveyLoader } from '../../stores/surveyLoader';
import type { SurveyStore } from '../../stores/surveyStore';
import type { SyncState } from '../../stores/syncStore';
import type { Adapters } from '../../types/adapters';

/** What the steps of a sync run share. All of it is bound to one owner. */
export interface SyncContext {
  ownerId: string;
  adapters: Adapters;
  clock: Clock;
  connection: ApiConnection;
  api: ApiClient;
  sessionStore: SessionStore;
  surveyStore: SurveyStore;
  surveyLoader: SurveyLoader;
  syncStore: StoreApi<SyncState>;
  /** False while offline, while the session is expired, and after sign-out. */
  canSendRequests(): boolean;
  notifyServerChange(): void;
}
