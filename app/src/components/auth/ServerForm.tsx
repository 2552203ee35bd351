import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { connectToServer } from '../../hooks/account/useLinks';
import { serverAddress } from '../../services/api/serverAddress';
import { LinkForm } from './LinkForm';
import { SignedOutFrame } from './SignedOutFrame';

/** What a phone build that was made without a server's address asks first. */
export function ServerForm({ onConnected }: { onConnected: () => void }): ReactElement {
  const { t } = useTranslation();

  async function connect(typed: string): Promise<string | null> {
    if (!(await connectToServer(typed))) return t('auth.server.notFound');
    onConnected();
    return null;
  }

  return (
    <SignedOutFrame title={t('auth.server.title')} hint={t('auth.server.hint')}>
      <LinkForm label={t('auth.server.label')} initial={serverAddress()} onSubmit={connect} />
    </SignedOutFrame>
  );
}
