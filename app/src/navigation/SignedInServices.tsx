import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInboxCounts } from '../hooks/inbox/useInboxCounts';
import { useLiveSession } from '../hooks/useLiveSession';
import { setPageTitle } from '../utils/browserPage';
import { APP_AREAS } from './registry';

const ALWAYS_MOUNTED = APP_AREAS.flatMap(area => area.alwaysMounted ?? []);

/** What runs, whatever the screen, while someone is signed in. */
export function SignedInServices(): ReactElement[] {
  const appName = useTranslation().t('common.appName');
  const { unread } = useInboxCounts();
  useLiveSession();
  useEffect(() => {
    setPageTitle(unread > 0 ? `(${unread}) ${appName}` : appName);
    return () => setPageTitle(appName);
  }, [unread, appName]);
  return ALWAYS_MOUNTED.map((Service, index) => <Service key={index} />);
}
