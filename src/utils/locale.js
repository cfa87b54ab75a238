export function getDeviceLanguage() {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es')
    ? 'es'
    : 'en';
}

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
