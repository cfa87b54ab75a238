import { expect } from '@playwright/test';

/** Drives the app as its user does. Locators find only what is on the top screen or sheet. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** A string must equal the accessible name; a regular expression may match a part. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByRole('textbox', name);
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  tapTab(name) {
    return this.getByRole('tab', name).click();
  }

  chooseOption(name) {
    return this.getByRole('radio', name).click();
  }

  async tapKeys(digits) {
    for (const digit of digits) {
      await this.tapButton(digit);
    }
  }

  /** @param {Record<string, string>} valuesByLabel */
  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async signIn({ email, password }, path = '/') {
    await this.page.goto(path);
    await this.getField(/^(E-mail|Correo)/).fill(email);
    await this.getField(/^(Password|Contraseña)/).fill(password);
    await this.tapButton(/^(Sign in|Iniciar sesión)$/);
    await expect(this.getByRole('tab', /^(More|Más)$/)).toBeVisible();
  }

  /** Cuts or restores the API, while the page itself can still be reloaded. */
  async setOffline(isOffline) {
    if (isOffline) {
      await this.page.route('**/api/**', route =>
        route.abort('internetdisconnected'),
      );
    } else {
      await this.page.unroute('**/api/**');
    }
  }
}
