import { registerBusiness } from './support/api';
import { expect, test } from './support/fixtures';
import { signInAndOpenFromMore } from './support/navigation';

const BUTTONS_BY_SCREEN = {
  'Bulk prices': [/^Bulk prices/],
  Labels: ['Labels'],
  'Stock counts': [/^Stock counts/],
  Waste: [/^Waste/, 'Record waste'],
  Cutting: [/^Cutting/, 'New cutting'],
};

for (const [screen, buttonNames] of Object.entries(BUTTONS_BY_SCREEN)) {
  test(`${screen} leads a business without items to the item form`, async ({
    phone,
  }) => {
    const { login } = await registerBusiness();
    await signInAndOpenFromMore(phone, login, ...buttonNames);

    await phone.tapButton('Add item');

    await expect(phone.getByRole('heading', 'New item')).toBeVisible();
  });
}
