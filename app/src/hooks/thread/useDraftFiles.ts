import { useRef } from 'react';
import { useFileUploads, type FileUploads } from '../attachments/useFileUploads';
import type { ComposerState } from './useComposer';
import { readDraft } from './useDraft';

/** A file joins the draft for which it was picked: one meant for a note never lands in a reply. */
export function useDraftFiles(composer: ComposerState): FileUploads {
  const pickedFor = useRef(composer);
  const uploads = useFileUploads({
    count: composer.draft.attachments.length,
    onUploaded: file => {
      const { draftId, edit } = pickedFor.current;
      edit({ attachments: [...readDraft(draftId).attachments, file] });
    },
  });
  return {
    ...uploads,
    pick: source => {
      pickedFor.current = composer;
      uploads.pick(source);
    },
  };
}
