import { useState } from 'react';

import { useAction, useDevice } from '../../hooks';

/**
 * The state of a `ScannerSheet` and its `CameraNotice`. When the camera cannot be used, `problem`
 * is `denied`, `blocked`, `missing` or `failed`, and `onUnavailable` should focus the field in
 * which the code can be typed.
 */
export function useScanner({ onUnavailable }) {
  const device = useDevice();
  const [{ camera, problem }, setState] = useState({});

  function reportProblem(status) {
    setState({ problem: status });
    onUnavailable();
  }

  const opening = useAction(async () => {
    const access = await device
      .requestCamera()
      .catch(() => ({ status: 'failed' }));
    if (access.status === 'granted') {
      setState({ camera: access.camera });
    } else {
      reportProblem(access.status);
    }
  });

  return {
    camera,
    problem,
    isOpen: Boolean(camera),
    open: () => opening.run(),
    close: () => setState({}),
    reportFailure: () => reportProblem('failed'),
  };
}
