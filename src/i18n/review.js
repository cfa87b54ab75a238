export const review = {
  en: {
    salesAndEntries: 'Sales and offline entries',
    titles: {
      rejectedEntry: 'Damaged entry',
      priceDifference: 'Sold at a different price',
      totalMismatch: "Scale total doesn't add up",
      lateSale: 'Late sales',
      clockOffset: 'Wrong clock on a phone',
    },
    entryTitles: {
      sale: 'Sale not recorded',
      clockIn: 'Clock-in not recorded',
      clockOut: 'Clock-out not recorded',
    },
    acceptanceEffects: {
      sale: "Accepting records the sale at its own time, under its seller's name.",
      clockIn:
        'Accepting counts the time from this clock-in that no other entry covers.',
      clockOut: 'Accepting ends that shift at this time.',
    },
    unknownItem: 'Unknown item',
    accept: 'Accept',
    accepted: 'Accepted and recorded',
    acknowledge: 'Mark as checked',
    acknowledged: 'Marked as checked',
    acknowledgeAll: 'Mark {{count}} as checked',
    acknowledgeAllMessage:
      "They are already recorded and will leave this list. Entries that weren't recorded stay, for you to decide one by one.",
    discardTitle: 'Discard this entry?',
    discardMessage: '{{title}} ({{details}}). It will never be counted.',
    discarded: 'Entry discarded',
    openSale: 'See sale',
    openSession: 'See till',
    nothingToReview: 'Nothing to review',
    nothingToReviewHelp: 'Anything that needs your decision shows up here.',
  },
  es: {
    salesAndEntries: 'Ventas y registros sin conexión',
    titles: {
      rejectedEntry: 'Registro dañado',
      priceDifference: 'Vendido a otro precio',
      totalMismatch: 'El total de la balanza no cuadra',
      lateSale: 'Ventas tardías',
      clockOffset: 'Reloj desajustado en un teléfono',
    },
    entryTitles: {
      sale: 'Venta sin registrar',
      clockIn: 'Entrada sin registrar',
      clockOut: 'Salida sin registrar',
    },
    acceptanceEffects: {
      sale: 'Al aceptar, la venta se registra con su hora y a nombre de quien la hizo.',
      clockIn:
        'Al aceptar, se cuenta desde esta entrada el tiempo que ningún otro fichaje cubra.',
      clockOut: 'Al aceptar, ese turno termina a esta hora.',
    },
    unknownItem: 'Artículo desconocido',
    accept: 'Aceptar',
    accepted: 'Aceptado y registrado',
    acknowledge: 'Dar por revisado',
    acknowledged: 'Marcado como revisado',
    acknowledgeAll: 'Dar {{count}} por revisados',
    acknowledgeAllMessage:
      'Ya están registrados y saldrán de esta lista. Los que no se registraron se quedan para que los decidas uno a uno.',
    discardTitle: '¿Descartar este registro?',
    discardMessage: '{{title}} ({{details}}). No se contará nunca.',
    discarded: 'Registro descartado',
    openSale: 'Ver venta',
    openSession: 'Ver caja',
    nothingToReview: 'Nada que revisar',
    nothingToReviewHelp: 'Aquí aparece todo lo que necesita una decisión tuya.',
  },
};
