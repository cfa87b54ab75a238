export const parties = {
  en: {
    search: 'Name or tax ID',
    archived: 'Archived',
    archivedNotice: 'Archived. Edit it to restore it.',
    noneArchived: 'Nobody is archived',
    noneArchivedHelp:
      'Those you archive show here, with their history and balance.',
    phone: 'Phone',
    call: 'Call {{name}}',
    duplicateName: '{{name}} is already on your list.',
  },
  es: {
    search: 'Nombre o NIF',
    archived: 'Archivados',
    archivedNotice: 'Archivado. Edítalo para restaurarlo.',
    noneArchived: 'No hay archivados',
    noneArchivedHelp:
      'Los que archives aparecerán aquí, con su historial y su saldo.',
    phone: 'Teléfono',
    call: 'Llamar a {{name}}',
    duplicateName: '{{name}} ya está en tu lista.',
  },
};
