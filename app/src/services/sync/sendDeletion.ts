import { noContentSchema } from '../../lib/api/responseSchemas';
import { TRANSITIONS } from '../../models/sync/transitions';
import type { SyncContext } from './syncContext';

export async function sendDeletion(context: SyncContext, id: string): Promise<void> {
  await context.api.sendRequest(
    (client) => client.DELETE('/surveys/{id}', { params: { path: { id } } }),
    { schema: noContentSchema },
  );
  context.notifyServerChange();
  await context.surveyStore.commitTransitions({ [id]: TRANSITIONS.receiveTombstone });
}
