import type { CircleMember } from '@home-care-crm/core/contacts/circle';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCircle, useUnlink } from '../../../hooks/contacts/useCircle';
import { useContactName } from '../../../hooks/useContactName';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { openScreen } from '../../../navigation/navigate';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { QueryView } from '../../common/QueryView';
import { MenuSheet } from '../../common/Sheet';
import { LinkPersonSheet } from './LinkPersonSheet';
import { MemberCard } from './MemberCard';
import { RelationSheet } from './RelationSheet';

type Open = { sheet: 'link' } | { sheet: 'menu' | 'relation'; member: CircleMember };

interface CareCircleProps {
  owner: Contact;
  /** Each card has a menu that changes or removes its link. */
  editable?: boolean;
}

export function CareCircle({ owner, editable }: CareCircleProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const circle = useCircle(owner.id);
  const { mutate: unlink } = useUnlink();
  const [open, setOpen] = useState<Open>();
  const close = (): void => setOpen(undefined);

  useServerEvent('thread:updated', ({ contactId, lastMessage }) => {
    const member = circle.data?.find(({ contact }) => contact.id === contactId);
    if (member && member.lastMessage?.snippet !== lastMessage?.snippet) void circle.refetch();
  });

  function menuOf(member: CircleMember): ReactElement {
    const contactId = member.contact.id;
    return (
      <MenuSheet
        visible
        title={nameOf(member.contact)}
        onClose={close}
        actions={[
          {
            icon: 'account-outline',
            label: t('contacts.openContact'),
            onPress: () => openScreen('Contact', { contactId }),
          },
          {
            icon: 'pencil-outline',
            label: t('contacts.circle.change'),
            onPress: () => setOpen({ sheet: 'relation', member }),
          },
          {
            icon: 'link-variant-off',
            tone: 'danger',
            label: t('contacts.circle.unlink', { name: nameOf(member.via ?? owner) }),
            onPress: () => unlink({ contactId, otherId: (member.via ?? owner).id }),
          },
        ]}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="-mb-1.5 flex-row items-center justify-between gap-3">
        <AppText variant="strong" level={2} className="shrink">
          {t('contacts.circle.title')}
        </AppText>
        <Button
          variant="link"
          icon="plus"
          label={t('contacts.circle.link')}
          onPress={() => setOpen({ sheet: 'link' })}
        />
      </View>
      <QueryView query={circle}>
        {members =>
          members.map(member => (
            <MemberCard
              key={member.contact.id}
              owner={owner}
              member={member}
              onMenu={editable ? () => setOpen({ sheet: 'menu', member }) : undefined}
            />
          ))
        }
      </QueryView>
      {circle.data?.length === 0 && (
        <AppText variant="small" color="secondary">
          {t('contacts.circle.empty')}
        </AppText>
      )}
      {open?.sheet === 'link' && <LinkPersonSheet owner={owner} onClose={close} />}
      {open?.sheet === 'menu' && menuOf(open.member)}
      {open?.sheet === 'relation' && (
        <RelationSheet people={[open.member.contact, open.member.via ?? owner]} onClose={close} />
      )}
    </View>
  );
}
