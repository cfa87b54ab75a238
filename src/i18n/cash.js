export const cash = {
  en: {
    title: 'Cash',
    open: 'Open',
    closed: 'Closed',
    expectedInTill: 'Expected in the till',
    openedBy: 'opened {{time}} by {{name}}',
    openingFloat: 'Opening float',
    cashSales: 'Cash sales',
    cashInAndOut: 'Cash in and out',
    expected: 'Expected',
    counted: 'Counted',
    difference: 'Difference',
    movements: 'Movements',
    directions: {
      in: 'Cash in',
      out: 'Cash out',
    },
    reasonExamples: {
      in: 'For example, coins for change',
      out: 'For example, moved to the safe',
    },
    exceedsTill:
      'This till should hold only {{amount}}. Check the amount and where the cash comes from.',
    movementSaved: {
      in: 'Cash in recorded',
      out: 'Cash out recorded',
    },
    tillClosed: 'The till is closed',
    tillClosedHelp: 'Open it to take cash at {{store}}.',
    openTill: 'Open the till',
    openingFloatHint: 'The cash in the drawer before the first sale.',
    tillOpened: 'Till opened',
    openedElsewhere:
      'Someone had already opened the till, so their float was kept.',
    countAndClose: 'Count and close',
    closingWarning: '{{store}} · the count is final',
    countedCash: 'Counted cash',
    closeTill: 'Close the till',
    closingSaved: 'Till closed',
    lastClosing: 'Last closing',
    pastSessions: 'Past sessions',
    noPastSessions: 'No past sessions',
    noPastSessionsHelp: 'Each closing of the till is kept here.',
    backToTill: 'Go back',
    session: 'Cash session',
    openedOn: 'Opened {{date}} by {{name}}',
    closedOn: 'Closed {{date}} by {{name}}',
    outcomes: {
      balanced: 'Balanced',
      short: 'Short',
      over: 'Over',
    },
    afterClosing: 'After closing',
    corrections: {
      lateSale: 'Late sale',
      void: 'Voided sale',
      paymentReversal: 'Reversed payment',
      scaleCard: 'Scale tickets paid by card',
    },
    adjusted: 'adjusted',
    adjustedDifference: 'Adjusted difference',
    sessionSales: 'Sales in this session',
    noSessionSales: 'No sales in this session',
    noSessionSalesHelp: 'Sales made while the till is open are listed here.',
    cashCollections: 'Cash collections',
    supplierPayments: 'Supplier payments',
    movementTitles: {
      manual: '{{reason}}',
      void: 'Refund: {{reason}}',
      paymentReversal: 'Reversed payment: {{reason}}',
      scaleCard: 'Scale tickets paid by card',
    },
    tillIsOpen: 'The till is open',
    uncoveredSales: 'Sales with no till open',
    uncoveredNotice_one:
      "{{count}} of the day's cash sales ({{total}}) was made with no till open",
    uncoveredNotice_other:
      "{{count}} of the day's cash sales ({{total}}) were made with no till open",
    noUncoveredSales: 'None on these dates',
    noUncoveredSalesHelp: 'Every cash sale was made while a till was open.',
    queueSentFirst_one:
      '{{count}} entry on this phone will be sent first, so the figures may change.',
    queueSentFirst_other:
      '{{count}} entries on this phone will be sent first, so the figures may change.',
    unmatchedTickets_one:
      "{{count}} scale ticket (PLU {{plus}}) isn't counted until an owner matches it.",
    unmatchedTickets_other:
      "{{count}} scale tickets (PLU {{plus}}) aren't counted until an owner matches them.",
    scaleCardHint:
      "The scales didn't say how their tickets were paid. Enter 0 if it was all cash.",
    scaleCardBase: 'Out of {{total}} with no payment method',
    scaleCardCorrectionHint:
      'Include late tickets. Only the adjusted difference changes.',
    adjustedTo: 'Adjusted difference: {{amount}}',
    movementSheetTitles: {
      in: 'Put cash in the till',
      out: 'Take cash out of the till',
    },
  },
  es: {
    title: 'Caja',
    open: 'Abierta',
    closed: 'Cerrada',
    expectedInTill: 'Efectivo esperado',
    openedBy: 'abierta por {{name}}, {{time}}',
    openingFloat: 'Fondo inicial',
    cashSales: 'Ventas en efectivo',
    cashInAndOut: 'Entradas y salidas',
    expected: 'Esperado',
    counted: 'Contado',
    difference: 'Diferencia',
    movements: 'Movimientos',
    directions: {
      in: 'Entrada',
      out: 'Salida',
    },
    reasonExamples: {
      in: 'Por ejemplo, monedas para cambio',
      out: 'Por ejemplo, a la caja fuerte',
    },
    exceedsTill:
      'En esta caja solo debería haber {{amount}}. Revisa el importe y de dónde sale el efectivo.',
    movementSaved: {
      in: 'Entrada registrada',
      out: 'Salida registrada',
    },
    tillClosed: 'La caja está cerrada',
    tillClosedHelp: 'Ábrela para cobrar en efectivo en {{store}}.',
    openTill: 'Abrir la caja',
    openingFloatHint:
      'El efectivo que hay en el cajón antes de la primera venta.',
    tillOpened: 'Caja abierta',
    openedElsewhere:
      'Alguien ya había abierto la caja, así que se mantiene su fondo.',
    countAndClose: 'Contar y cerrar',
    closingWarning: '{{store}} · el recuento es definitivo',
    countedCash: 'Efectivo contado',
    closeTill: 'Cerrar la caja',
    closingSaved: 'Caja cerrada',
    lastClosing: 'Último cierre',
    pastSessions: 'Cierres anteriores',
    noPastSessions: 'Aún no hay cierres',
    noPastSessionsHelp:
      'Cada vez que cierres la caja, el recuento quedará aquí.',
    backToTill: 'Volver',
    session: 'Sesión de caja',
    openedOn: 'Abierta el {{date}} por {{name}}',
    closedOn: 'Cerrada el {{date}} por {{name}}',
    outcomes: {
      balanced: 'Cuadra',
      short: 'Falta',
      over: 'Sobra',
    },
    afterClosing: 'Después del cierre',
    corrections: {
      lateSale: 'Venta tardía',
      void: 'Venta anulada',
      paymentReversal: 'Pago anulado',
      scaleCard: 'Tickets de balanza pagados con tarjeta',
    },
    adjusted: 'ajustada',
    adjustedDifference: 'Diferencia ajustada',
    sessionSales: 'Ventas de esta sesión',
    noSessionSales: 'No hay ventas en esta sesión',
    noSessionSalesHelp: 'Aquí aparecen las ventas hechas con la caja abierta.',
    cashCollections: 'Cobros en efectivo',
    supplierPayments: 'Pagos a proveedores',
    movementTitles: {
      manual: '{{reason}}',
      void: 'Devolución: {{reason}}',
      paymentReversal: 'Pago anulado: {{reason}}',
      scaleCard: 'Tickets de balanza pagados con tarjeta',
    },
    tillIsOpen: 'La caja está abierta',
    uncoveredSales: 'Ventas sin caja abierta',
    uncoveredNotice_one:
      '{{count}} venta en efectivo del día ({{total}}) se hizo sin caja abierta',
    uncoveredNotice_other:
      '{{count}} ventas en efectivo del día ({{total}}) se hicieron sin caja abierta',
    noUncoveredSales: 'Ninguna en estas fechas',
    noUncoveredSalesHelp:
      'Todas las ventas en efectivo se hicieron con la caja abierta.',
    queueSentFirst_one:
      'Antes se enviará {{count}} registro de este teléfono, así que las cifras pueden cambiar.',
    queueSentFirst_other:
      'Antes se enviarán {{count}} registros de este teléfono, así que las cifras pueden cambiar.',
    unmatchedTickets_one:
      '{{count}} ticket de balanza (PLU {{plus}}) no cuenta hasta que un propietario lo asigne.',
    unmatchedTickets_other:
      '{{count}} tickets de balanza (PLU {{plus}}) no cuentan hasta que un propietario los asigne.',
    scaleCardHint:
      'Las balanzas no indican cómo se pagaron sus tickets. Escribe 0 si todo fue en efectivo.',
    scaleCardBase: 'De {{total}} sin forma de pago',
    scaleCardCorrectionHint:
      'Incluye los tickets tardíos. Solo cambia la diferencia ajustada.',
    adjustedTo: 'Diferencia ajustada: {{amount}}',
    movementSheetTitles: {
      in: 'Entrada de efectivo',
      out: 'Salida de efectivo',
    },
  },
};
