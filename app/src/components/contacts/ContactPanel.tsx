import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useContact } from '../../hooks/contacts/useContacts';
import { openScreen } from '../../navigation/navigate';
import { Button } from '../common/Button';
import { QueryView } from '../common/QueryView';
import { CareCircle } from './circle/CareCircle';
import { ContactHeading } from './ContactHeading';
import { ReachFacts } from './ReachFacts';
import { WorkFacts } from './WorkFacts';

/** The person beside their thread, on a wide desk. */
export function ContactPanel({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="complementary" aria-label={t('contacts.one')} className="flex-1 bg-white">
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-2 pt-5">
        <QueryView query={useContact(contactId)}>
          {contact => (
            <>
              <ContactHeading contact={contact} />
              <View className="border-b border-line pb-3">
                <ReachFacts contact={contact} />
                <WorkFacts contact={contact} />
              </View>
              <View className="-mt-2.5">
                <CareCircle owner={contact} />
              </View>
            </>
          )}
        </QueryView>
      </ScrollView>
      <Button
        variant="outline"
        size="medium"
        label={t('contacts.openContact')}
        className="mx-4 mb-4 mt-2"
        onPress={() => openScreen('Contact', { contactId })}
      />
    </View>
  );
}
