export const scanning = {
  en: {
    scanBarcode: 'Scan a barcode',
    scanHelp: 'Hold one barcode inside the frame.',
    turnTorchOn: 'Turn the torch on',
    turnTorchOff: 'Turn the torch off',
    itemAdded: '{{name}} added',
    cameraProblems: {
      denied: 'Scanning needs the camera. Type instead, or tap to allow it.',
      blocked:
        "The camera is off for Kilotill. Type instead, or tap to turn it on in your phone's settings.",
      missing: 'This device has no camera to scan with. Type instead.',
      failed: "The camera isn't working. Type instead, or tap to try again.",
    },
    codeProblems: {
      unknownCode:
        'No item here has the barcode {{code}}. Search by name, or ask an owner to add it.',
      unknownLayout:
        "This kind of scale label isn't set up yet. Ask an owner to scan one.",
      unknownPlu:
        'This label is for PLU {{plu}}, and no item here has that PLU.',
      invalidCheckDigit: "{{code}} isn't a valid barcode. Scan it again.",
      invalidQuantity:
        "This label doesn't give a quantity of {{name}} that can be sold. Add it by hand.",
      itemNotSold: "This label is for an item that isn't sold here.",
    },
    unknownCode: 'Unknown barcode',
    createItem: 'Create item',
    newScaleLabel: 'New kind of scale label',
    newScaleLabelHelp: 'Choose once, and labels like it need only a scan.',
    whichReading: 'Which one matches the printed label?',
    useReading: 'Save and add to the sale',
    noneOfThese: 'None of these',
    whatIsThisCode: 'What is this code?',
    noReadingHelp:
      'It looks like a scale label. If it is, check that its item has the same PLU here as on the scale.',
    scaleLabel: 'A scale label',
    scaleLabelHelp: 'Set up its layout by hand',
    ownBarcode: "An item's own barcode",
    ownBarcodeHelp: 'Create an item with this barcode',
    unknownInStore: 'No item sold in this store has the barcode {{code}}.',
  },
  es: {
    scanBarcode: 'Escanear un código',
    scanHelp: 'Coloca un solo código dentro del marco.',
    turnTorchOn: 'Encender la linterna',
    turnTorchOff: 'Apagar la linterna',
    itemAdded: 'Añadido: {{name}}',
    cameraProblems: {
      denied:
        'Para escanear hace falta la cámara. Escribe, o toca para permitirla.',
      blocked:
        'Kilotill no tiene acceso a la cámara. Escribe, o toca para activarla en los ajustes del teléfono.',
      missing:
        'Este dispositivo no tiene cámara para escanear. Escribe en su lugar.',
      failed: 'La cámara no funciona. Escribe, o toca para reintentar.',
    },
    codeProblems: {
      unknownCode:
        'Aquí ningún artículo tiene el código {{code}}. Busca por nombre o pide a un propietario que lo añada.',
      unknownLayout:
        'Este tipo de etiqueta de balanza aún no está configurado. Pide a un propietario que escanee una.',
      unknownPlu:
        'Esta etiqueta es del PLU {{plu}}, y aquí ningún artículo lo tiene.',
      invalidCheckDigit: '{{code}} no es un código válido. Escanéalo de nuevo.',
      invalidQuantity:
        'Esta etiqueta no da una cantidad de {{name}} que se pueda vender. Añádelo a mano.',
      itemNotSold: 'Esta etiqueta es de un artículo que no se vende aquí.',
    },
    unknownCode: 'Código desconocido',
    createItem: 'Crear artículo',
    newScaleLabel: 'Nueva etiqueta de balanza',
    newScaleLabelHelp: 'Elige una vez y las siguientes se leerán solas.',
    whichReading: '¿Cuál coincide con la etiqueta impresa?',
    useReading: 'Guardar y añadir a la venta',
    noneOfThese: 'Ninguna de estas',
    whatIsThisCode: '¿Qué es este código?',
    noReadingHelp:
      'Parece una etiqueta de balanza. Si lo es, comprueba que su artículo tiene aquí el mismo PLU que en la balanza.',
    scaleLabel: 'Una etiqueta de balanza',
    scaleLabelHelp: 'Configura su formato a mano',
    ownBarcode: 'El código propio de un artículo',
    ownBarcodeHelp: 'Crea un artículo con este código',
    unknownInStore: 'Ningún artículo de esta tienda tiene el código {{code}}.',
  },
};
