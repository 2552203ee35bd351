import { staffRemoved } from '../accounts/users';
import { practiceCallPlayed } from '../channels/practice/play';
import { contactChanged, contactDeleting, contactsMerging } from '../contacts/hooks';
import type { Tx } from '../platform/context';
import type { CallRow } from '../platform/database/tables/calls';
import type { Subject } from '../platform/subject';
import { liveCalls, presentLoggedCall } from './callLog';
import { holdTrunk } from './holdTrunk';
import { lineFor } from './lines';
import { endCall } from './outcomes';
import { practiceCallRoutes } from './practiceRoutes';
import { callRoutes } from './routes';
import { callSettingsRoutes } from './settingsRoutes';
import { soundRoutes } from './soundRoutes';
import { receiveCall } from './startCall';
import { endPractice, stopRinging } from './timeLimits';

const refreshCalls = (tx: Tx): void => tx.emit('records:changed', { key: ['calls'] });

function hangUpAfterCommit(tx: Tx, call: CallRow): void {
  tx.afterCommit(() => void lineFor(tx.ctx, call).hangUp(call.id));
}

export const callsSubject: Subject = {
  routes: [...callRoutes, ...soundRoutes, ...callSettingsRoutes, ...practiceCallRoutes],
  jobs: [stopRinging, endPractice],
  start: holdTrunk,
  reactions: [
    practiceCallPlayed.reaction(async (tx, played) => {
      const call = await receiveCall(tx, played.event);
      played.answer = call && (await presentLoggedCall(tx, call));
    }),
    contactChanged.reaction((tx, { before, after }) => {
      if (before.name !== after.name) refreshCalls(tx);
    }),
    contactsMerging.reaction(async (tx, { kept, folded }) => {
      await tx.db
        .updateTable('calls')
        .set({ threadId: kept.threadId })
        .where('threadId', '=', folded.threadId)
        .execute();
      refreshCalls(tx);
    }),
    contactDeleting.reaction(async (tx, { threadId }) => {
      for (const call of await liveCalls(tx)) {
        if (call.threadId === threadId) hangUpAfterCommit(tx, call);
      }
      refreshCalls(tx);
    }),
    staffRemoved.reaction(async (tx, { userId }) => {
      for (const call of await liveCalls(tx)) {
        if (call.userId === userId) hangUpAfterCommit(tx, await endCall(tx, call, 'dropped'));
      }
    }),
  ],
};
