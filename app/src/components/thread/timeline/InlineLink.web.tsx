import type { ReactElement } from 'react';
import { COLORS } from '../../../theme/tokens';
import type { InlineLinkProps } from './InlineLink';

const STYLE = { color: COLORS.primary, textDecoration: 'underline' };

/** A real anchor, so the browser's own menu can copy it. */
export function InlineLink({ href, text, onPress }: InlineLinkProps): ReactElement {
  return (
    <a
      href={href}
      target="_blank"
      rel="noopener noreferrer"
      style={STYLE}
      onClick={event => {
        if (!onPress) return;
        event.preventDefault();
        onPress();
      }}
    >
      {text}
    </a>
  );
}
