export const offline = {
  en: {
    title: 'Offline queue',
    offline: "You're offline.",
    savedOnPhone: 'Saved on this phone.',
    sending: 'Sending… {{sentCount}} of {{totalCount}}',
    retrying: 'Not sent yet. Trying again.',
    waitingCount_zero: 'Nothing waiting',
    waitingCount_one: '{{count}} waiting',
    waitingCount_other: '{{count}} waiting',
    rejectedCount_one: '{{count}} rejected',
    rejectedCount_other: '{{count}} rejected',
    waiting: 'Waiting',
    rejected: 'Rejected',
    waitingSection: 'Waiting to be sent',
    rejectedSection: "Waiting for an owner's decision",
    onThisPhone: 'Only on this phone',
    types: {
      clockIn: 'Clock in',
      clockOut: 'Clock out',
    },
    sendFailed: "The server can't take these yet. They're safe on this phone.",
    sendNow: 'Send now',
    allSent: 'Everything is sent',
    allSentHelp:
      'Sales and clock-ins made offline wait here until the connection is back.',
    ticketWaiting: 'Saved on this phone. It will be sent automatically.',
    ownerWillDecide: 'An owner will decide in Review.',
    colleagueQueue_one: '{{name}} left {{count}} entry on this phone',
    colleagueQueue_other: '{{name}} left {{count}} entries on this phone',
    colleagueQueueHelp:
      "They are sent when that person signs in here again. If they can't, send them to Review under their name.",
    sendToReview: 'Send to Review',
    sentToReview: 'Sent to Review',
    signOutWarning_one:
      "{{count}} sale or clock entry hasn't been sent. It stays on this phone until you sign in again.",
    signOutWarning_other:
      "{{count}} sales or clock entries haven't been sent. They stay on this phone until you sign in again.",
    unsentQueue_one:
      '{{name}} has {{count}} unsent entry on this phone. Keep the app until {{name}} or an owner signs in to send it.',
    unsentQueue_other:
      '{{name}} has {{count}} unsent entries on this phone. Keep the app until {{name}} or an owner signs in to send them.',
  },
  es: {
    title: 'Cola de envío',
    offline: 'Sin conexión.',
    savedOnPhone: 'Guardado.',
    sending: 'Enviando… {{sentCount}} de {{totalCount}}',
    retrying: 'Aún sin enviar. Reintentando.',
    waitingCount_zero: 'Nada pendiente',
    waitingCount_one: '{{count}} pendiente',
    waitingCount_other: '{{count}} pendientes',
    rejectedCount_one: '{{count}} rechazado',
    rejectedCount_other: '{{count}} rechazados',
    waiting: 'Pendiente',
    rejected: 'Rechazado',
    waitingSection: 'Pendientes de enviar',
    rejectedSection: 'A la espera de un propietario',
    onThisPhone: 'Solo en este teléfono',
    types: {
      clockIn: 'Entrada',
      clockOut: 'Salida',
    },
    sendFailed:
      'El servidor aún no puede recibirlos. Siguen guardados en este teléfono.',
    sendNow: 'Enviar ahora',
    allSent: 'Todo está enviado',
    allSentHelp:
      'Las ventas y los fichajes hechos sin conexión esperan aquí hasta que vuelva.',
    ticketWaiting: 'Guardada en este teléfono. Se enviará automáticamente.',
    ownerWillDecide: 'Un propietario lo decidirá en Revisión.',
    colleagueQueue_one: '{{name}} dejó {{count}} registro en este teléfono',
    colleagueQueue_other: '{{name}} dejó {{count}} registros en este teléfono',
    colleagueQueueHelp:
      'Se enviarán cuando esa persona vuelva a iniciar sesión aquí. Si no puede, envíalos a Revisión a su nombre.',
    sendToReview: 'Enviar a Revisión',
    sentToReview: 'Enviado a Revisión',
    signOutWarning_one:
      'Hay {{count}} venta o fichaje sin enviar. Se queda en este teléfono hasta que vuelvas a iniciar sesión.',
    signOutWarning_other:
      'Hay {{count}} ventas o fichajes sin enviar. Se quedan en este teléfono hasta que vuelvas a iniciar sesión.',
    unsentQueue_one:
      '{{name}} tiene {{count}} registro sin enviar. No borres la app hasta que {{name}} o un propietario inicie sesión para enviarlo.',
    unsentQueue_other:
      '{{name}} tiene {{count}} registros sin enviar. No borres la app hasta que {{name}} o un propietario inicie sesión para enviarlos.',
  },
};
