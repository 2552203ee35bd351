import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    Contact: { contactId: string };
    ContactForm: { contactId?: string; phone?: string } | undefined;
  }
}

export const contactsArea: Area = {
  screens: {
    Contacts: { component: UnbuiltScreen, path: 'contacts' },
    Contact: { component: UnbuiltScreen, path: 'contacts/:contactId' },
    ContactForm: { component: UnbuiltScreen, path: 'contact-form/:contactId?' },
  },
};
