export const scales = {
  en: {
    title: 'Scales',
    reviewTitle: 'Scale tickets',
    ticketCount_one: '{{count}} ticket',
    ticketCount_other: '{{count, number}} tickets',
    lastTickets: 'Last ticket of each scale',
    noTickets: 'No tickets yet',
    noTicketsHelp:
      'Create a key for whoever connects your scales, or import their file.',
    unnamedScale: 'Unnamed scale',
    wrongClock: 'Wrong clock',
    files: 'Files',
    importTickets: 'Import tickets',
    exportPriceList: 'Export PLUs and prices',
    priceListFileName: 'plu-prices',
    keys: 'Keys',
    newKey: 'New key',
    createKey: 'Create key',
    keyExample: 'Counter scales',
    keyHelp: 'It can only send the tickets of {{store}}.',
    keyCreated: 'Key created',
    keyShownOnce:
      "Share it now with whoever connects your scales. It won't be shown again.",
    keyMessage: 'Kilotill scale key for {{store}}',
    keyUsed: 'Last used {{time}}',
    keyUnused: 'Never used',
    revoke: 'Revoke',
    revokeKey: 'Revoke {{name}}',
    revokeTitle: 'Revoke {{name}}?',
    revokeMessage:
      'Scales that use this key can no longer send tickets. Their past sales stay.',
    keyRevoked: '{{name}} revoked',
    scalePrices: 'Scale prices',
    scalePrice: 'Scale: {{price}}',
    differenceCount_zero: 'No differences',
    differenceCount_one: '{{count}} differs from the catalogue',
    differenceCount_other: '{{count, number}} differ from the catalogue',
    differencesHelp:
      'A scale last charged these items at another price. Update the scale, or tap an item to change its price.',
    noDifferences: 'No price differences',
    noDifferencesHelp:
      "An item appears here when a scale charges it at a price that isn't the catalogue's.",
    paymentPoint: 'Where customers pay',
    paymentPointQuestion: 'Where do customers pay?',
    paymentPointHelp:
      'If your scales send tickets and you also scan their labels, this keeps a weighing from counting twice.',
    paymentPoints: {
      scale: 'At the scale',
      counter: 'At the counter',
      undecided: 'Not chosen yet',
    },
    paymentPointEffects: {
      scale:
        'Tickets are sales, including those that are waiting. Scan only the labels of pre-packs.',
      counter:
        'Scanned labels are sales. Waiting and new tickets are kept, but never become sales.',
    },
    heldNotice_one:
      '{{count}} ticket is waiting. Say where your customers pay.',
    heldNotice_other:
      '{{count, number}} tickets are waiting. Say where your customers pay.',
    unmatchedTickets: 'Unmatched tickets',
    unmatchedCount_zero: 'None waiting',
    unmatchedCount_one: '{{count}} ticket waiting',
    unmatchedCount_other: '{{count, number}} tickets waiting',
    unmatchedHelp:
      "No item fits these tickets. They don't count as sales until you match them.",
    unitConflict: 'Weighed, but sold by the unit',
    unitConflictHelp:
      '{{name}} has this PLU and is sold by the unit, but the scale weighed it. Choose an item sold by weight, and correct the PLU on the scale.',
    allMatched: 'Every ticket is matched',
    allMatchedHelp: 'A ticket waits here when no item has its PLU.',
    selectTicketHelp: 'Tap a ticket to resolve only that one.',
    chooseItem: 'Choose item',
    createItem: 'Create item',
    match: 'Match',
    matchTo: 'Match to {{name}}',
    matchTitle: 'Match PLU {{plu}} to {{name}}?',
    matchMessage_one:
      'The ticket becomes a sale of {{total}}, at the time it was weighed.',
    matchMessage_other:
      '{{count, number}} tickets become sales of {{total}} in all, at the times they were weighed.',
    matched: 'Matched to {{name}}',
    savePlu: 'Save PLU {{plu}} on this item',
    savePluHelp: 'Its next tickets match by themselves.',
    replacesPlu: 'It replaces PLU {{plu}}.',
    dismiss: 'Dismiss',
    dismissTitle_one: 'Dismiss {{count}} ticket of PLU {{plu}}?',
    dismissTitle_other: 'Dismiss {{count, number}} tickets of PLU {{plu}}?',
    dismissMessage:
      "{{total}} will never count as sales. This can't be undone.",
    dismissExample: 'For example, test weighing',
    dismissed_one: 'Ticket dismissed',
    dismissed_other: '{{count, number}} tickets dismissed',
  },
  es: {
    title: 'Balanzas',
    reviewTitle: 'Tickets de balanza',
    ticketCount_one: '{{count}} ticket',
    ticketCount_other: '{{count, number}} tickets',
    lastTickets: 'Último ticket de cada balanza',
    noTickets: 'Aún no hay tickets',
    noTicketsHelp:
      'Crea una clave para quien conecte tus balanzas, o importa su archivo.',
    unnamedScale: 'Balanza sin nombre',
    wrongClock: 'Hora errónea',
    files: 'Archivos',
    importTickets: 'Importar tickets',
    exportPriceList: 'Exportar PLU y precios',
    priceListFileName: 'precios-plu',
    keys: 'Claves',
    newKey: 'Nueva clave',
    createKey: 'Crear clave',
    keyExample: 'Balanzas del mostrador',
    keyHelp: 'Solo sirve para enviar los tickets de {{store}}.',
    keyCreated: 'Clave creada',
    keyShownOnce:
      'Compártela ahora con quien conecte tus balanzas. No se volverá a mostrar.',
    keyMessage: 'Clave de balanza de Kilotill para {{store}}',
    keyUsed: 'Último uso: {{time}}',
    keyUnused: 'Sin usar',
    revoke: 'Revocar',
    revokeKey: 'Revocar {{name}}',
    revokeTitle: '¿Revocar {{name}}?',
    revokeMessage:
      'Las balanzas que usan esta clave ya no podrán enviar tickets. Sus ventas anteriores se conservan.',
    keyRevoked: 'Clave {{name}} revocada',
    scalePrices: 'Precios en balanza',
    scalePrice: 'Balanza: {{price}}',
    differenceCount_zero: 'Sin diferencias',
    differenceCount_one: '{{count}} no coincide con el catálogo',
    differenceCount_other: '{{count, number}} no coinciden con el catálogo',
    differencesHelp:
      'Una balanza cobró estos artículos a otro precio la última vez. Actualiza la balanza o toca un artículo para cambiar su precio.',
    noDifferences: 'Sin diferencias de precio',
    noDifferencesHelp:
      'Aquí aparecen los artículos que una balanza cobra a un precio distinto del catálogo.',
    paymentPoint: 'Dónde pagan los clientes',
    paymentPointQuestion: '¿Dónde pagan los clientes?',
    paymentPointHelp:
      'Si tus balanzas envían tickets y también escaneas sus etiquetas, elige dónde se cobra para no contar dos veces una pesada.',
    paymentPoints: {
      scale: 'En la balanza',
      counter: 'En el mostrador',
      undecided: 'Sin elegir',
    },
    paymentPointEffects: {
      scale:
        'Los tickets son ventas, también los que están en espera. Escanea solo etiquetas de preenvasados.',
      counter:
        'Las etiquetas escaneadas son ventas. Los tickets en espera y los nuevos se guardan, pero nunca serán ventas.',
    },
    heldNotice_one:
      'Hay {{count}} ticket en espera. Indica dónde pagan tus clientes.',
    heldNotice_other:
      'Hay {{count, number}} tickets en espera. Indica dónde pagan tus clientes.',
    unmatchedTickets: 'Tickets sin asignar',
    unmatchedCount_zero: 'Ninguno en espera',
    unmatchedCount_one: '{{count}} ticket en espera',
    unmatchedCount_other: '{{count, number}} tickets en espera',
    unmatchedHelp:
      'Ningún artículo encaja con estos tickets. No cuentan como ventas hasta que los asignes.',
    unitConflict: 'Pesado, pero va por unidades',
    unitConflictHelp:
      '{{name}} tiene este PLU y va por unidades, pero la balanza lo ha pesado. Elige un artículo a peso y corrige el PLU en la balanza.',
    allMatched: 'No hay tickets sin asignar',
    allMatchedHelp:
      'Aquí esperan los tickets cuyo PLU no tiene ningún artículo.',
    selectTicketHelp: 'Toca un ticket para resolver solo ese.',
    chooseItem: 'Elegir artículo',
    createItem: 'Crear artículo',
    match: 'Asignar',
    matchTo: 'Asignar a {{name}}',
    matchTitle: '¿Asignar el PLU {{plu}} a {{name}}?',
    matchMessage_one:
      'El ticket pasa a ser una venta de {{total}}, con la hora de la pesada.',
    matchMessage_other:
      '{{count, number}} tickets pasan a ser ventas por un total de {{total}}, con la hora de cada pesada.',
    matched: 'Asignado a {{name}}',
    savePlu: 'Guardar el PLU {{plu}} en este artículo',
    savePluHelp: 'Sus próximos tickets se asignarán solos.',
    replacesPlu: 'Sustituye al PLU {{plu}}.',
    dismiss: 'Descartar',
    dismissTitle_one: '¿Descartar {{count}} ticket del PLU {{plu}}?',
    dismissTitle_other: '¿Descartar {{count, number}} tickets del PLU {{plu}}?',
    dismissMessage:
      'Estos {{total}} nunca contarán como ventas. No se puede deshacer.',
    dismissExample: 'Por ejemplo, pesada de prueba',
    dismissed_one: 'Ticket descartado',
    dismissed_other: '{{count, number}} tickets descartados',
  },
};
