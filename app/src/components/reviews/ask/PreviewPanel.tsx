import type { Recipient } from '@home-care-crm/core/reviews/invites';
import { concernsAbout } from '@home-care-crm/core/reviews/inviteText';
import { firstNameOf } from '@home-care-crm/core/texting/template';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InviteDraft } from '../../../hooks/reviews/useInviteDraft';
import { useContactName } from '../../../hooks/useContactName';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { SegmentCounter } from '../../common/SegmentCounter';
import { TemplateSheet } from './TemplateSheet';

/** The link looks like one but cannot be pressed: it works only once the text is sent. */
function InviteText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" testID="invite-preview">
      {text.split(/(https?:\/\/\S+)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant="small" color="primary" className="underline">
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}

interface PagerProps {
  recipient: Recipient;
  index: number;
  count: number;
  onTurn: (index: number) => void;
}

function Pager({ recipient, index, count, onTurn }: PagerProps): ReactElement {
  const { t } = useTranslation();
  const fullName = useContactName()(recipient);
  const name = recipient.named ? firstNameOf(recipient) : fullName;
  return (
    <View className="-my-2 -mr-3 shrink flex-row items-center">
      <IconButton
        variant="bare"
        icon="chevron-left"
        label={t('reviews.preview.previous')}
        onPress={() => onTurn((index + count - 1) % count)}
      />
      <AppText variant="caption" color="secondary" numberOfLines={1} className="-mx-1.5 shrink">
        {t('reviews.preview.position', { name, index: index + 1, count })}
      </AppText>
      <IconButton
        variant="bare"
        icon="chevron-right"
        label={t('reviews.preview.next')}
        onPress={() => onTurn((index + 1) % count)}
      />
    </View>
  );
}

/** The text that each person will get, one at a time. `placeholder` stands in while nobody will. */
export function PreviewPanel({
  draft,
  placeholder,
}: {
  draft: InviteDraft;
  placeholder: string;
}): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const [turned, setTurned] = useState(0);
  const { recipients, templates } = draft;
  const index = Math.min(turned, recipients.length - 1);
  const recipient = recipients[index];
  const languages = [...new Set(recipients.map(({ language }) => language))];
  const concerns = new Set(
    languages.flatMap(own => (templates ? concernsAbout(templates[own]) : [])),
  );

  return (
    <View className="gap-2">
      <View className="-my-2 flex-row items-center justify-between gap-3">
        <AppText variant="strong" level={2}>
          {t('reviews.preview.title')}
        </AppText>
        <Button
          variant="link"
          icon="pencil-outline"
          label={t('reviews.template.edit')}
          disabled={!templates}
          onPress={() => setEditing(true)}
        />
      </View>
      <View className="rounded-xl border border-tint-soft bg-staff px-3 py-2.5">
        {recipient ? (
          <InviteText text={recipient.text} />
        ) : (
          <AppText variant="small" color="secondary">
            {placeholder}
          </AppText>
        )}
      </View>
      {recipient && (
        <View className="min-h-7 flex-row items-center justify-between gap-2">
          <SegmentCounter text={recipient.text} />
          {recipients.length > 1 && (
            <Pager
              recipient={recipient}
              index={index}
              count={recipients.length}
              onTurn={setTurned}
            />
          )}
        </View>
      )}
      {[...concerns].map(concern => (
        <Notice key={concern} tone="warning" text={t(`reviews.concern.${concern}`)} />
      ))}
      {editing && templates && (
        <TemplateSheet
          templates={templates}
          onChange={draft.changeTemplates}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}
