import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThread } from '../../hooks/thread/useThread';
import { ContactPanel } from '../contacts/ContactPanel';

/** The person beside their thread. It is drawn a moment later, so that their words come first. */
export function ContactColumn({ threadId }: { threadId: string }): ReactElement {
  const contactId = useThread(threadId).data?.contactId;
  const isItsTurn = useDeferredValue(contactId, undefined) === contactId;
  return (
    <View className="w-[296px] border-l border-line bg-white">
      {contactId && isItsTurn && <ContactPanel key={contactId} contactId={contactId} />}
    </View>
  );
}
