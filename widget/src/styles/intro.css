.intro {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 18px 20px 14px;
  overflow-y: auto;
  overscroll-behavior: contain;
}
.intro > * {
  flex: none;
}
.intro > .problem {
  margin-top: auto;
}
.intro > .problem:empty {
  margin-bottom: -12px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 12px;
  padding: 0;
  font-size: 18px;
  font-weight: 700;
  overflow-wrap: anywhere;
}
.choices {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.choice {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 10px 10px 10px 12px;
  border: 2px solid var(--border);
  border-radius: 16px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: #faf5ff;
}
.choice input {
  position: absolute;
  top: 12px;
  right: 12px;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
.choice b {
  font-size: 14px;
  font-weight: 600;
}
.choice small {
  color: var(--secondary);
  font-size: 12px;
}
.disc {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  margin-bottom: 6px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
}
.disc svg {
  width: 18px;
}
.field label {
  display: block;
  margin-bottom: 4px;
  font-size: 14px;
  font-weight: 600;
}
.field input,
.field textarea {
  display: block;
  width: 100%;
  padding: 10px 16px;
  border: 1px solid #a05fff;
  border-radius: 22px;
  background: var(--fill);
  outline-offset: -1px;
  resize: none;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.field p:not(:empty),
fieldset .problem:not(:empty) {
  margin-top: 4px;
}
