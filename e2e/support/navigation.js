/** Opens More, then taps each of `buttonNames` in turn. */
export function openFromMore(phone, ...buttonNames) {
  return openFromTab(phone, /^(More|Más)$/, ...buttonNames);
}

/** Opens the tab `tabName`, then taps each of `buttonNames` in turn. */
export async function openFromTab(phone, tabName, ...buttonNames) {
  await phone.tapTab(tabName);
  for (const name of buttonNames) {
    await phone.tapButton(name);
  }
}

export async function signInAndOpenFromMore(phone, login, ...buttonNames) {
  await phone.signIn(login);
  await openFromMore(phone, ...buttonNames);
}

export async function goBack(phone, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) {
    await phone.tapButton(/^(Back|Atrás)$/);
  }
}
