// A phone's camera reports a code in many consecutive frames.
const FRAME_COUNT = 3;

const INPUT_STYLE = {
  position: 'absolute',
  inset: 'auto 16px 16px',
  padding: 12,
  border: 0,
  borderRadius: 12,
  background: 'rgba(255, 255, 255, 0.9)',
  color: '#363D4E',
  font: '15px Inter-Regular',
  textAlign: 'center',
};

/** `?camera=denied`, `blocked`, `missing` or `failed` in the page's address simulates that case. */
export async function requestCamera() {
  const status = new URLSearchParams(location.search).get('camera');
  return status
    ? { status }
    : { status: 'granted', camera: { hasTorch: true } };
}

/** Reports a typed code as if it had been held in front of the camera. */
export function BarcodeCamera({ onCodes }) {
  function handleKeyDown({ key, target }) {
    if (key === 'Enter' && target.value) {
      for (let frame = 0; frame < FRAME_COUNT; frame++) {
        onCodes([target.value]);
      }
      target.value = '';
    }
  }

  return (
    <input
      aria-label="Simulated camera"
      placeholder="Preview: type a code, then Enter"
      onKeyDown={handleKeyDown}
      style={INPUT_STYLE}
    />
  );
}
