import { LANGUAGES } from '@home-care-crm/core/common/language';
import { t } from 'i18next';
import { encode } from 'uqr';
import { COLORS } from '../../theme/tokens';

/** The blank margin that scanners need, in modules. */
const QUIET_ZONE = 4;

/** An SVG path on a grid of `size` modules a side. */
export function drawQr(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}

/** One sheet of paper, in both languages, since it hangs where anyone may read it. */
export function posterPage(business: string, link: string): string {
  const { size, path } = drawQr(link);
  const asHtml = { business, interpolation: { escapeValue: true } };
  const pleas = LANGUAGES.map(
    lng => `<section lang="${lng}">
      <h1>${t('reviews.qr.posterTitle', { ...asHtml, lng })}</h1>
      <p>${t('reviews.qr.posterHint', { lng })}</p>
    </section>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>${t('reviews.qr.title')}</title>
    <style>
      @page { margin: 0.8in }
      body { margin: 0; font-family: system-ui, sans-serif; text-align: center; color: ${COLORS.ink} }
      h1 { margin: 0.3in 0 0.1in; font-size: 28pt; color: ${COLORS.primary} }
      p { margin: 0; font-size: 16pt }
      svg { width: 4.5in; margin-top: 0.3in }
    </style>
    ${pleas.join(`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>`)}`;
}
