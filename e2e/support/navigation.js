export async function openFromMore(phone, ...buttonNames) {
  await phone.tapTab(/^(More|Más)$/);
  for (const name of buttonNames) {
    await phone.tapButton(name);
  }
}
