import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { QueueEntryRow } from './QueueEntryRow';

test("a rejected clock entry's reason has no line limit", async () => {
  const message = "Lucía Martín wasn't clocked in at that time.";

  await renderComponent(
    <QueueEntryRow
      entry={{
        type: 'clockOut',
        deviceTime: '2026-03-02T16:00:00Z',
        rejection: { code: 'not_clocked_in', message },
      }}
    />,
  );

  expect(screen.getByText(message)).not.toHaveProp('numberOfLines');
});
