import { createChatApi } from './chat/chatApi';
import { createMemory } from './chat/memory';
import { ChatVisit } from './chat/visit';
import { mountChatBox } from './view/chatBox';
import { preferredLanguage } from './words';

const TAG = 'home-care-chat';

async function start(script: HTMLScriptElement): Promise<void> {
  const { agency = '', language, layout } = script.dataset;
  const memory = createMemory(agency);
  const api = createChatApi(new URL(script.src).origin, agency);
  const site = await api.site();
  // A site's template and its tag manager often both add the script.
  if (!site.enabled || document.querySelector(TAG)) return;

  const host = document.body.appendChild(document.createElement(TAG));
  const visit = new ChatVisit(api, memory, memory.get('language') ?? preferredLanguage(language));
  const fillsPage = layout === 'page';
  if (fillsPage) document.title = site.name;
  mountChatBox(host, { site, visit, memory, fillsPage });
  visit.resume();
}

const script = document.currentScript;
if (script instanceof HTMLScriptElement) {
  // With the server out of reach, the agency's site simply shows no chat button.
  const launch = (): void => void start(script).catch(() => undefined);
  if (document.readyState === 'loading') document.addEventListener('DOMContentLoaded', launch);
  else launch();
}
