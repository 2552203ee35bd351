.conversation {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
.scroller {
  flex: 1;
  overflow-y: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
}
.content,
.log {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.content {
  padding: 16px;
}
.content > .hint {
  padding: 8px 24px;
}
.day {
  align-self: center;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--fill);
  color: var(--secondary);
  font-size: 12px;
  font-weight: 500;
}
.row {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  align-self: flex-start;
  gap: 3px;
  max-width: 85%;
  overflow-wrap: anywhere;
}
.row.mine {
  align-items: flex-end;
  align-self: flex-end;
}
.row small {
  padding: 0 4px;
  font-size: 12px;
}
.row small:not(.problem) {
  color: var(--secondary);
}
.words {
  padding: 9px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--fill);
  white-space: pre-wrap;
}
.mine .words {
  border-radius: 16px 16px 4px;
  background: var(--primary);
  color: #fff;
}
.words a {
  color: inherit;
}
.file {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  overflow: hidden;
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
.file:has(img) {
  padding: 0;
}
.file img {
  min-width: 64px;
  min-height: 64px;
  object-fit: cover;
  max-width: 100%;
  max-height: 220px;
}
.notice:not(:empty) {
  margin: 0 12px 8px;
  padding: 8px 12px;
  border-left: 4px solid #b45309;
  border-radius: 8px;
  background: #fffbeb;
  font-size: 13px;
}
.foot {
  padding: 0 12px 12px;
}
.foot > .problem:not(:empty) {
  padding: 0 4px 8px;
}
.composer,
.question {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 4px 6px 6px;
  border: 2px solid transparent;
  border-radius: 16px;
  background:
    linear-gradient(#fff, #fff) padding-box,
    var(--outline) border-box;
  color: var(--secondary);
}
.composer:has(textarea:focus) {
  box-shadow: 0 0 0 3px #4f46e533;
}
.composer textarea {
  width: 100%;
  min-height: 40px;
  max-height: 130px;
  padding: 8px 10px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  resize: none;
}
.end {
  padding: 0 10px;
  font-size: 13px;
  font-weight: 500;
}
.foot .primary {
  min-height: 44px;
  margin-left: auto;
  padding: 0 11px;
}
.question p {
  width: 100%;
  padding: 8px 10px;
  color: var(--text);
  font-size: 14px;
}
.question .primary {
  padding: 0 20px;
  font-size: 14px;
}
