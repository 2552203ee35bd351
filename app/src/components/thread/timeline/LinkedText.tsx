import type { User } from '@home-care-crm/core/accounts/types';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { usePlaceCall } from '../../../hooks/calls/usePlaceCall';
import { useAccount } from '../../../hooks/useAccount';
import { useStaff } from '../../../hooks/useStaff';
import { textParts, type TextPart } from '../../../utils/textParts';
import { AppText } from '../../common/AppText';
import { copyText } from '../../common/Copy';
import { MenuSheet } from '../../common/Sheet';
import { InlineLink } from './InlineLink';

function NumberSheet({ number, onClose }: { number: TextPart; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  return (
    <MenuSheet
      visible
      title={number.text}
      onClose={onClose}
      actions={[
        {
          icon: 'phone-outline',
          label: t('thread.callThem'),
          onPress: () => placeCall({ phone: number.target }),
        },
        {
          icon: 'content-copy',
          label: t('common.copy'),
          onPress: () => void copyText(number.text),
        },
      ]}
    />
  );
}

/** A message's words, with its links and numbers ready to be tapped. */
export function LinkedText({ text, staff }: { text: string; staff?: User[] }): ReactElement {
  const { country } = useAccount().business;
  const parts = useMemo(() => textParts(text, country, staff), [text, country, staff]);
  const [number, setNumber] = useState<TextPart | null>(null);

  function draw(part: TextPart, index: number): ReactElement | string {
    switch (part.kind) {
      case 'words':
        return part.text;
      case 'mention':
        return (
          <Text key={index} className="font-semibold text-tint">
            {part.text}
          </Text>
        );
      case 'link':
        return <InlineLink key={index} href={part.target} text={part.text} />;
      case 'phone':
        return (
          <InlineLink
            key={index}
            href={`tel:${part.target}`}
            text={part.text}
            onPress={() => setNumber(part)}
          />
        );
    }
  }

  return (
    <>
      <AppText selectable className="max-w-3xl">
        {parts.map(draw)}
      </AppText>
      {number && <NumberSheet number={number} onClose={() => setNumber(null)} />}
    </>
  );
}

export function NoteText({ text }: { text: string }): ReactElement {
  return <LinkedText text={text} staff={useStaff().data} />;
}
