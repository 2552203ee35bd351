import { fileKindOf } from '@home-care-crm/core/attachments/rules';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AudioCard } from './AudioCard';
import { FileCard } from './FileCard';
import { PhotoTile } from './PhotoTile';

export function MessageFiles({ attachments }: { attachments: Attachment[] }): ReactElement | null {
  if (attachments.length === 0) return null;

  function draw(file: Attachment): ReactElement {
    switch (fileKindOf(file.mimeType)) {
      case 'photo':
        return <PhotoTile key={file.id} attachment={file} large={attachments.length === 1} />;
      case 'audio':
        return <AudioCard key={file.id} attachment={file} />;
      case 'document':
        return <FileCard key={file.id} attachment={file} />;
    }
  }

  return <View className="max-w-full flex-row flex-wrap gap-2 py-1">{attachments.map(draw)}</View>;
}
