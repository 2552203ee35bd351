/* An important rule inside a shadow tree outranks even the page's important rules. */
:host {
  all: initial !important;
  direction: ltr !important;
}
:host::before,
:host::after {
  content: none !important;
}

/* Sizes are in px, because rem follows the page's root font. */
.launcher,
.panel {
  --gradient: linear-gradient(135deg, #3933c6, #8b4df0);
  --outline: linear-gradient(135deg, #3933c6, #a05fff);
  --primary: #4f46e5;
  --tint: #f3e8ff;
  --on-tint: #7e22ce;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --text: #111827;
  --secondary: #4b5563;
  --danger: #dc2626;
  position: fixed;
  z-index: 2147483000;
  inset: auto 20px calc(20px + env(safe-area-inset-bottom)) auto;
  font:
    400 16px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Inter,
    Helvetica,
    Arial,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}
button,
input,
textarea {
  font: inherit;
  color: inherit;
}
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 999px;
  background: none;
  cursor: pointer;
  transition: transform 120ms;
}
button:active {
  transform: scale(0.95);
}
.launcher,
.primary {
  min-height: 52px;
  padding: 0 24px;
  background: var(--gradient);
  box-shadow: 0 6px 16px #4f46e547;
  color: #fff;
  font-weight: 600;
}
.primary[aria-disabled] {
  opacity: 0.6;
}
.link {
  padding: 0 12px;
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
}
.badge {
  position: absolute;
  top: -6px;
  right: -2px;
  min-width: 24px;
  padding: 0 6px;
  border: 2px solid #fff;
  border-radius: 12px;
  background: var(--danger);
  font-size: 12px;
  line-height: 20px;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.hint,
.problem {
  color: var(--secondary);
  font-size: 13px;
}
.problem {
  color: var(--danger);
  font-weight: 500;
}
.centred {
  text-align: center;
}

.panel {
  flex-direction: column;
  width: 392px;
  max-width: none;
  height: 680px;
  max-height: calc(100% - 40px);
  padding: 0;
  border: 0;
  border-radius: 24px;
  overflow: hidden;
  background: #fff;
  box-shadow: 0 12px 48px #11182738;
  color: var(--text);
  color-scheme: light;
}
.panel[open],
.page {
  display: flex;
}
.page {
  inset: 0;
  width: 480px;
  height: 760px;
  margin: auto;
}
.top {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 16px 12px 16px 20px;
  background: var(--gradient);
  color: #fff;
}
.top :focus-visible {
  outline-color: #fff;
}
.titles {
  flex: 1;
  min-width: 0;
  font-size: 13px;
}
.titles :first-child {
  overflow: hidden;
  font-size: 18px;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.top button:hover {
  background: #11182726;
}
.language {
  padding: 0 12px;
  font-size: 14px;
  font-weight: 600;
}

@media (max-width: 520px), (max-height: 520px) {
  .panel {
    inset: var(--visible-top, 0) 0 auto;
    width: 100%;
    height: var(--visible-height, 100%);
    max-height: none;
    margin: 0;
    padding-bottom: env(safe-area-inset-bottom);
    border-radius: 0;
  }
  .top {
    padding-top: max(16px, env(safe-area-inset-top));
  }
}
@media (prefers-reduced-motion: no-preference) {
  .panel[open] {
    animation: rise 200ms ease-out;
  }
}
@keyframes rise {
  from {
    opacity: 0;
    transform: translateY(12px);
  }
}
@media print {
  .launcher {
    display: none;
  }
}
