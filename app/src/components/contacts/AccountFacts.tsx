import type { ContactDetail, Identity, IdentityKind } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplit } from '../../hooks/contacts/useMerging';
import { openScreen } from '../../navigation/navigate';
import { Button } from '../common/Button';
import { askToConfirm } from '../common/Confirm';
import type { IconName } from '../common/Icon';
import { toast } from '../common/Toasts';
import { FactRow } from './FactRow';

const ICONS: Record<IdentityKind, IconName> = {
  phone: 'phone-outline',
  chat: 'web',
  social: 'at',
  review: 'star-outline',
};

interface AccountFactsProps {
  contact: ContactDetail;
  offersSplit?: boolean;
}

/** The chats, social accounts and review profiles that are taken to be this person's. */
export function AccountFacts({ contact, offersSplit }: AccountFactsProps): ReactElement[] {
  const { t } = useTranslation();
  const split = useSplit(contact.id);
  const canSplit = offersSplit && (contact.phone !== null || contact.accounts.length > 1);

  async function splitOff({ id }: Identity, account: string): Promise<void> {
    const agreed = await askToConfirm({
      icon: 'call-split',
      title: t('contacts.split.title', { account }),
      message: t('contacts.split.message'),
      confirmLabel: t('contacts.split.action'),
    });
    if (!agreed) return;
    split.mutate(id, {
      onSuccess: ({ id: contactId, name }) =>
        toast(t('contacts.split.done', { name }), {
          action: {
            label: t('contacts.open'),
            onPress: () => openScreen('Contact', { contactId }),
          },
        }),
    });
  }

  return contact.accounts.map(account => {
    const label = account.sourceName ?? t(`contacts.account.${account.kind}`);
    const value = account.displayName ?? t('contacts.account.unnamed');
    const spoken = `${value} (${label})`;
    return (
      <FactRow
        key={account.id}
        icon={ICONS[account.kind]}
        label={label}
        value={value}
        trailing={
          canSplit && (
            <Button
              variant="link"
              label={t('contacts.split.action')}
              aria-label={`${t('contacts.split.action')}: ${spoken}`}
              busy={split.isPending && split.variables === account.id}
              onPress={() => void splitOff(account, spoken)}
            />
          )
        }
      />
    );
  });
}
