import type { Match } from '@home-care-crm/core/contacts/merging';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDismissMatch, useMatches, type MergePair } from '../../../hooks/contacts/useMerging';
import { useContactName } from '../../../hooks/useContactName';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { MergeSheet } from './MergeSheet';

interface MatchNoticeProps {
  contact: Contact;
  className?: string;
}

/** Says who else this person may be, one suggestion at a time. */
export function MatchNotice({ contact, className }: MatchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const [match] = useMatches(contact);
  const dismiss = useDismissMatch(contact.id);
  const [merging, setMerging] = useState<MergePair>();
  if (!match && !merging) return null;

  const compare = ({ keepId, contact: other }: Match): void =>
    setMerging({ keepId, otherId: keepId === other.id ? contact.id : other.id });
  return (
    <View className={className}>
      {match && (
        <Notice
          tone="tint"
          icon="account-question-outline"
          text={t(`contacts.match.${match.reason}`, { name: nameOf(match.contact) })}
        >
          <View className="-mb-2 flex-row flex-wrap gap-x-5">
            <Button
              variant="link"
              label={t('contacts.match.review')}
              onPress={() => compare(match)}
            />
            <Button
              variant="link"
              label={t('contacts.match.dismiss')}
              busy={dismiss.isPending}
              onPress={() => dismiss.mutate(match.contact.id)}
            />
          </View>
        </Notice>
      )}
      {merging && <MergeSheet pair={merging} onClose={() => setMerging(undefined)} />}
    </View>
  );
}
