import {
  PRESENCE_REPEAT_MS,
  type ThreadPresence,
} from '@home-care-crm/core/conversations/presence';
import { useEffect, useEffectEvent, useState } from 'react';
import { tellServer } from '../../services/realtime/socket';
import { useAccount } from '../useAccount';
import { useOnline } from '../useOnline';
import { useResync, useServerEvent } from '../useServerEvent';
import { useStaff } from '../useStaff';
import { useInView } from './useInView';

/** A colleague whose server stopped cannot say that they left. */
const FORGET_AFTER_MS = PRESENCE_REPEAT_MS * 2.5;

type Heard = ThreadPresence & { at: number };

function withReport(all: Heard[], report: ThreadPresence): Heard[] {
  const known = all.find(({ connectionId }) => connectionId === report.connectionId);
  if (known && known.order > report.order) return all;
  return [...all.filter(other => other !== known), { ...report, at: Date.now() }];
}

/** Tells colleagues that this thread is open here, and names those who have it open too. */
export function usePresence(
  threadId: string,
  typing: boolean,
): { viewing: string[]; typing: string[] } {
  const { user } = useAccount();
  const { data: staff = [] } = useStaff();
  const inView = useInView();
  const online = useOnline();
  const [heard, setHeard] = useState<Heard[]>([]);

  const report = (): void => void (inView && tellServer('thread:presence', { threadId, typing }));
  const repeat = useEffectEvent(() => {
    report();
    setHeard(all => all.filter(({ at }) => at > Date.now() - FORGET_AFTER_MS));
  });

  useEffect(() => {
    if (inView) tellServer('thread:presence', { threadId, typing });
  }, [threadId, typing, inView, online]);
  useEffect(() => {
    if (!inView) return;
    const timer = setInterval(() => repeat(), PRESENCE_REPEAT_MS);
    return () => {
      clearInterval(timer);
      setHeard([]);
      tellServer('thread:presence', { threadId: null, typing: false });
    };
  }, [threadId, inView, online]);
  useResync(report);
  useServerEvent('thread:presence', presence => {
    if (presence.threadId !== threadId) return;
    if (presence.activity === 'arrived') report();
    setHeard(all => withReport(all, presence));
  });

  const namesOf = (present: Heard[]): string[] =>
    staff
      .filter(({ id }) => id !== user.id && present.some(({ userId }) => userId === id))
      .map(({ displayName }) => displayName);
  return {
    viewing: namesOf(heard.filter(({ activity }) => activity !== 'left')),
    typing: namesOf(heard.filter(({ activity }) => activity === 'typing')),
  };
}
