import { bilingual } from '../bilingual';

export const shell = bilingual({
  en: {
    tabs: {
      Inbox: 'Inbox',
      Contacts: 'Contacts',
      Reviews: 'Reviews',
      Pipelines: 'Pipelines',
      Menu: 'Menu',
    },
    unreadTab: '{{tab}}, {{count}} unread',
    sections: 'Sections',
    myAccount: 'My account',
    offline: 'Offline. Texts wait and send when you reconnect.',
    practice: 'Practice number: nothing reaches a real phone.',
    unreachable: "Can't reach the server. Check your connection and try again.",
    notAllowed: 'Not allowed',
    notAllowedHint: 'Only an admin can open this page.',
    toInbox: 'Go to the inbox',
    broken: 'This page did not open',
    brokenHint: 'Your drafts and unsent texts are safe. Check your connection and try again.',
  },
  es: {
    tabs: {
      Inbox: 'Bandeja',
      Contacts: 'Contactos',
      Reviews: 'Reseñas',
      Pipelines: 'Embudos',
      Menu: 'Menú',
    },
    unreadTab: '{{tab}}, {{count}} sin leer',
    sections: 'Secciones',
    myAccount: 'Mi cuenta',
    offline: 'Sin conexión. Los mensajes saldrán al reconectar.',
    practice: 'Número de práctica: nada llega a un teléfono real.',
    unreachable: 'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    notAllowed: 'No permitido',
    notAllowedHint: 'Solo un administrador puede abrir esta página.',
    toInbox: 'Ir a la bandeja',
    broken: 'No se pudo abrir esta página',
    brokenHint:
      'Tus borradores y mensajes sin enviar están a salvo. Revisa tu conexión e inténtalo de nuevo.',
  },
});
