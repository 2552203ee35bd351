import type { MergePreview } from '@home-care-crm/core/contacts/merging';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMerge, useMergePreview, type MergePair } from '../../../hooks/contacts/useMerging';
import { useContactName } from '../../../hooks/useContactName';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { QueryView } from '../../common/QueryView';
import { Sheet } from '../../common/Sheet';
import { AccountFacts } from '../AccountFacts';
import { ContactHeading } from '../ContactHeading';
import { FactRow } from '../FactRow';
import { ReachFacts } from '../ReachFacts';

interface OutcomeProps {
  preview: MergePreview;
  onSwap: () => void;
}

function Outcome({ preview, onSwap }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const { result, other, messages, notes, spareEmail } = preview;
  const history = [
    t('contacts.merge.messages', { count: messages }),
    notes > 0 && t('contacts.merge.notes', { count: notes }),
  ];
  return (
    <>
      <AppText variant="small" color="secondary">
        {t('contacts.merge.explain', { name: nameOf(other) })}
      </AppText>
      <View className="gap-2 rounded-2xl border border-line px-4 pb-2 pt-4">
        <ContactHeading contact={result} />
        {other.named && other.name !== result.name && (
          <Button
            variant="link"
            icon="swap-horizontal"
            label={t('contacts.merge.swap', { name: other.name })}
            className="-my-2 self-center"
            onPress={onSwap}
          />
        )}
        <View>
          <ReachFacts contact={result} />
          <AccountFacts contact={result} />
          <FactRow
            icon="forum-outline"
            label={t('contacts.merge.oneThread')}
            value={history.filter(Boolean).join(' · ')}
          />
        </View>
      </View>
      {spareEmail ? <Notice text={t('contacts.merge.spareEmail', { email: spareEmail })} /> : null}
      {other.phone && result.phone !== other.phone ? (
        <Notice tone="warning" text={t('contacts.merge.twoNumbers')} />
      ) : null}
    </>
  );
}

interface MergeSheetProps {
  pair: MergePair;
  onMerged?: (keptId: string) => void;
  onClose: () => void;
}

/** Shows the one contact that two would become, and merges them. Mount it while it is open. */
export function MergeSheet({ pair: given, onMerged, onClose }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pair, setPair] = useState(given);
  const preview = useMergePreview(pair);
  const merge = useMerge();
  return (
    <Sheet
      visible
      padded
      title={t('contacts.merge.title')}
      footer={
        <Button
          icon="call-merge"
          label={t('contacts.merge.action')}
          disabled={!preview.data}
          busy={merge.isPending || preview.isPlaceholderData}
          onPress={() =>
            merge.mutate(pair, { onSuccess: () => (onMerged ?? onClose)(pair.keepId) })
          }
        />
      }
      onClose={onClose}
    >
      <QueryView query={preview}>
        {data => (
          <Outcome
            preview={data}
            onSwap={() => setPair({ keepId: pair.otherId, otherId: pair.keepId })}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
