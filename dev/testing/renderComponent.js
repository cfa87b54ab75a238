import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetHost } from '../../src/components/sheets/SheetHost';
import { DeviceContext } from '../../src/hooks/useDevice';
import { FormatterContext } from '../../src/hooks/useFormatter';
import { createI18n } from '../../src/i18n';
import { createFormatter } from '../../src/utils/formatter';
import { PROFILE } from './records';

const formatter = createFormatter({ language: 'en', ...PROFILE.business });

/** Renders `element` with the contexts that shared components need, without a store or navigator. */
export function renderComponent(element, { device } = {}) {
  return render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n()}>
        <DeviceContext value={device}>
          <FormatterContext value={formatter}>
            <SheetHost>{element}</SheetHost>
          </FormatterContext>
        </DeviceContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
}
