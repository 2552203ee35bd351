import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Stars } from '../common/Stars';
import { markMatches } from './rowFacts';
import type { RowFacts } from './useRowFacts';

function Marked({ text, search }: { text: string; search: string }): ReactElement[] {
  return markMatches(text, search).map((piece, index) => (
    <Text key={index} className={piece.found ? 'bg-warning-soft font-bold text-ink' : ''}>
      {piece.text}
    </Text>
  ));
}

interface RowTextProps {
  facts: RowFacts;
  unread: boolean;
  /** The search, if it found this row by its words. */
  foundBy: string | undefined;
}

/** The three lines of an inbox row. */
export function RowText({ facts, unread, foundBy }: RowTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2">
        <AppText
          variant="strong"
          weight={unread ? 'bold' : 'semibold'}
          numberOfLines={1}
          className="flex-1"
        >
          {facts.name}
        </AppText>
        <AppText
          variant="caption"
          weight={unread ? 'semibold' : 'medium'}
          color={unread ? 'primary' : 'secondary'}
        >
          {facts.time}
        </AppText>
      </View>
      <View className="flex-row items-center gap-1.5">
        {facts.rating !== undefined && <Stars rating={facts.rating} />}
        <AppText
          variant="small"
          color={unread ? 'ink' : 'secondary'}
          numberOfLines={1}
          className="flex-1"
        >
          {facts.isDraft && (
            <Text className="font-semibold text-tint">{t('inbox.row.draft')}: </Text>
          )}
          {foundBy ? <Marked text={facts.words} search={foundBy} /> : facts.words}
        </AppText>
        {unread && <View className="h-2 w-2 rounded-full bg-primary" />}
      </View>
      {(facts.pills.length > 0 || facts.assignee !== undefined) && (
        <View className="mt-1 flex-row flex-wrap items-center gap-1">
          {facts.pills.map(pill => (
            <Pill key={pill.label} {...pill} />
          ))}
          {facts.assignee !== undefined && (
            <View className="ml-auto max-w-[30%] flex-row items-center gap-0.5 pl-1">
              <Icon name="account-outline" size={14} />
              <AppText variant="caption" color="secondary" numberOfLines={1} className="shrink">
                {facts.assignee}
              </AppText>
            </View>
          )}
        </View>
      )}
    </View>
  );
}
