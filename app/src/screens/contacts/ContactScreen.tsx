import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card, Section } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { AccountFacts } from '../../components/contacts/AccountFacts';
import { CareCircle } from '../../components/contacts/circle/CareCircle';
import { ContactHeading } from '../../components/contacts/ContactHeading';
import { ContactMenu } from '../../components/contacts/ContactMenu';
import { MatchNotice } from '../../components/contacts/merge/MatchNotice';
import { ReachFacts } from '../../components/contacts/ReachFacts';
import { WorkFacts } from '../../components/contacts/WorkFacts';
import { usePlaceCall } from '../../hooks/calls/usePlaceCall';
import { useContact } from '../../hooks/contacts/useContacts';
import { useOnline } from '../../hooks/useOnline';
import { useServerEvent } from '../../hooks/useServerEvent';
import { openScreen, openTab, openThread } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api/client';

function Person({ contact }: { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const placeCall = usePlaceCall();
  const { id: contactId, threadId } = contact;
  return (
    <>
      <MatchNotice contact={contact} />
      <Card className="gap-4 p-4 pt-5">
        <ContactHeading contact={contact} />
        <View className="w-full max-w-sm flex-row gap-2 self-center">
          <Button
            size="medium"
            icon="message-text-outline"
            label={t('contacts.message')}
            className="grow"
            onPress={() => openThread({ threadId })}
          />
          <Button
            variant="outline"
            size="medium"
            className="grow"
            {...(contact.phone
              ? {
                  icon: 'phone-outline',
                  label: t('contacts.call'),
                  disabled: !online,
                  onPress: () => placeCall({ contactId }),
                }
              : {
                  icon: 'phone-plus-outline',
                  label: t('contacts.addPhone'),
                  onPress: () => openScreen('ContactForm', { contactId }),
                })}
          />
        </View>
      </Card>
      <Card className="gap-1 px-4 py-2.5">
        <ReachFacts contact={contact} />
        <WorkFacts contact={contact} />
      </Card>
      <CareCircle editable owner={contact} />
      {contact.accounts.length > 0 && (
        <Section title={t('contacts.account.title')}>
          <Card className="gap-1 px-4 py-2.5">
            <AccountFacts offersSplit contact={contact} />
          </Card>
        </Section>
      )}
    </>
  );
}

export function ContactScreen({ route, navigation }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const query = useContact(contactId);
  const isGone = query.error?.status === 404;
  const contact = isGone ? undefined : query.data;

  // Whoever merges this person into another, the screen follows them there.
  useServerEvent('thread:removed', ({ id, mergedInto }) => {
    if (!mergedInto || id !== query.data?.threadId) return;
    api.get<Thread>(`/threads/${mergedInto}`).then(
      thread => navigation.setParams({ contactId: thread.contactId }),
      () => query.refetch(),
    );
  });

  return (
    <DetailScreen
      title={t('contacts.one')}
      actions={
        contact && (
          <>
            <IconButton
              variant="tint"
              icon="pencil-outline"
              label={t('contacts.edit')}
              onPress={() => openScreen('ContactForm', { contactId })}
            />
            <ContactMenu key={contactId} contact={contact} />
          </>
        )
      }
    >
      {isGone ? (
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('contacts.gone')}
          hint={t('contacts.goneHint')}
          action={{ label: t('contacts.showAll'), onPress: () => openTab('Contacts') }}
        />
      ) : (
        <QueryView query={query}>{data => <Person key={data.id} contact={data} />}</QueryView>
      )}
    </DetailScreen>
  );
}
