import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { tokenInLink, useLinkPreview } from '../../hooks/account/useLinks';
import { goBack } from '../../navigation/navigate';
import { COLORS } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { LinkForm } from './LinkForm';
import { SignedOutFrame } from './SignedOutFrame';

interface OneTimeLinkFrameProps {
  purpose: 'join' | 'reset';
  token: string | undefined;
  onToken: (token: string | undefined) => void;
  children: (token: string) => ReactNode;
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <Button variant="link" label={t('common.back')} onPress={goBack} />;
}

function PasteLink({ purpose, onToken }: OneTimeLinkFrameProps): ReactElement {
  const { t } = useTranslation();

  async function take(pasted: string): Promise<string | null> {
    const token = tokenInLink(pasted);
    if (!token) return t('auth.link.wrong');
    onToken(token);
    return null;
  }

  return (
    <SignedOutFrame title={t(`auth.${purpose}.title`)} hint={t(`auth.${purpose}.paste`)}>
      <LinkForm label={t('auth.link.label')} onSubmit={take} />
      <BackButton />
    </SignedOutFrame>
  );
}

function OpenedLink({
  purpose,
  token,
  onToken,
  children,
}: OneTimeLinkFrameProps & { token: string }): ReactElement {
  const { t } = useTranslation();
  const { data: preview, error, refetch } = useLinkPreview(token);
  const wayOut = error?.offline
    ? { label: t('common.retry'), onPress: () => void refetch() }
    : { label: t('auth.link.other'), onPress: () => onToken(undefined) };
  return (
    <SignedOutFrame
      title={t(`auth.${purpose}.title`)}
      hint={preview && t(`auth.${purpose}.as`, { ...preview })}
    >
      {preview && children(token)}
      {!preview && !error && (
        <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} />
      )}
      {!preview && error && (
        <>
          <Notice tone="danger" text={error.message} />
          <Button variant="outline" {...wayOut} />
        </>
      )}
      <BackButton />
    </SignedOutFrame>
  );
}

/** Asks for the link if it was not opened directly, and shows the form only if the link is good. */
export function OneTimeLinkFrame(props: OneTimeLinkFrameProps): ReactElement {
  return props.token ? <OpenedLink {...props} token={props.token} /> : <PasteLink {...props} />;
}
