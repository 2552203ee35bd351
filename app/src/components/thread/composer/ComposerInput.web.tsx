import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import type { ComposerInputProps } from './inputProps';

const CLASSES =
  'max-h-40 min-h-9 w-full resize-none bg-transparent px-3 py-1.5 text-base font-medium leading-[22px] text-ink';

export function ComposerInput({
  ref,
  label,
  placeholder,
  value,
  editable,
  onChangeText,
  onCursor,
  onKey,
}: ComposerInputProps): ReactElement {
  const field = useRef<HTMLTextAreaElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => field.current?.focus() }));

  useLayoutEffect(() => {
    const area = field.current;
    if (!area) return;
    // Holding the frame's height while measuring keeps the timeline from moving.
    const frame = area.parentElement?.style;
    frame?.setProperty('min-height', `${area.offsetHeight}px`);
    area.style.height = '0';
    area.style.height = `${area.scrollHeight}px`;
    frame?.removeProperty('min-height');
  }, [value]);

  function keyDown(event: KeyboardEvent): void {
    // Enter also confirms a letter that is being composed.
    if (event.shiftKey || event.altKey || event.nativeEvent.isComposing) return;
    if (onKey(event.key)) event.preventDefault();
    else if (event.key === 'Escape') field.current?.blur();
  }

  return (
    <div style={{ display: 'flex' }}>
      <textarea
        ref={field}
        rows={1}
        dir="auto"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        disabled={!editable}
        className={CLASSES}
        onChange={({ target }) => {
          onChangeText(target.value);
          onCursor(target.selectionEnd);
        }}
        onSelect={({ currentTarget }) => onCursor(currentTarget.selectionEnd)}
        onKeyDown={keyDown}
      />
    </div>
  );
}
