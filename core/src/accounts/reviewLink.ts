const WEB_ADDRESS = /https?:\/\/[^\s<>"]+/i;
const BARE_ADDRESS = /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/;

/** Reads a link as people paste it: with no scheme, or amid a share sheet's words. */
export function readWebLink(pasted: string): string | null {
  const text = pasted.trim();
  const hasOtherScheme = /^(?!https?:)[a-z][a-z+.-]*:\S/i.test(text);
  const found = BARE_ADDRESS.test(text) ? `https://${text}` : WEB_ADDRESS.exec(text)?.[0];
  if (hasOtherScheme || !found) return null;
  try {
    const url = new URL(found);
    return url.username === '' && url.hostname !== '' ? url.href : null;
  } catch {
    return null;
  }
}
