import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet, NameSheet, PasswordSheet } from '../../components/account/AccountSheets';
import { WhoCard } from '../../components/account/WhoCard';
import { AlertsSection } from '../../components/alerts/AlertsSection';
import { RowCard } from '../../components/common/Card';
import { askToConfirm } from '../../components/common/Confirm';
import { DetailScreen } from '../../components/common/DetailScreen';
import { Row } from '../../components/common/Row';
import { useAccount } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSession';

export function MyAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { signOut, unsentCount } = useSignOut();
  const [editing, setEditing] = useState<'name' | 'language' | 'password' | null>(null);
  const close = (): void => setEditing(null);

  async function leave(): Promise<void> {
    const question = {
      title: t('account.signOutTitle'),
      message: t('account.unsent', { count: unsentCount }),
      confirmLabel: t('account.signOut'),
      danger: true,
    };
    if (unsentCount === 0 || (await askToConfirm(question))) await signOut();
  }

  return (
    <DetailScreen title={t('account.title')}>
      <WhoCard detail={user.email} />
      <RowCard>
        <Row
          icon="account-outline"
          label={t('account.name')}
          value={user.displayName}
          onPress={() => setEditing('name')}
        />
        <Row
          icon="translate"
          label={t('account.language')}
          value={t(user.language ? `common.language.${user.language}` : 'account.followDevice')}
          onPress={() => setEditing('language')}
        />
        <Row
          icon="lock-outline"
          label={t('account.changePassword')}
          onPress={() => setEditing('password')}
        />
      </RowCard>
      <AlertsSection />
      <RowCard>
        <Row
          icon="logout"
          tone="danger"
          label={t('account.signOut')}
          trailing={null}
          onPress={leave}
        />
      </RowCard>
      {editing === 'name' && <NameSheet onClose={close} />}
      {editing === 'language' && <LanguageSheet onClose={close} />}
      {editing === 'password' && <PasswordSheet onClose={close} />}
    </DetailScreen>
  );
}
