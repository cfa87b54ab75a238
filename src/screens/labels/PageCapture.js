import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, ProgressBar } from '../../components';
import { useDevice } from '../../hooks';
import { getPixelSize } from '../../utils/labelPages';
import { setPrintResolution } from '../../utils/png';
import { LabelPage } from './LabelPage';

function waitForFrame() {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

/**
 * While mounted, renders `pages` off screen one at a time, captures each at 300 dpi and shows the
 * progress. `onComplete` gets the PNG data URIs. Unmounting cancels the work.
 */
export function PageCapture({
  pages: initialPages,
  day,
  format,
  onComplete,
  onError,
  onCancel,
}) {
  const { t } = useTranslation();
  const device = useDevice();
  const pageRef = useRef(null);
  // Kept from the first render, so that a price edited meanwhile cannot change the capture.
  const [pages] = useState(initialPages);
  const [dataUris, setDataUris] = useState([]);
  const [laidOutIndex, setLaidOutIndex] = useState(null);
  const pageIndex = dataUris.length;
  const scale = 1 / device.getCaptureScale();
  const pixelSize = getPixelSize(format.page);

  const capturePage = useEffectEvent(async signal => {
    try {
      // Layout is reported before the native views are mounted and drawn.
      await waitForFrame();
      await waitForFrame();
      const dataUri = setPrintResolution(
        await device.captureView(pageRef, pixelSize),
      );
      if (signal.aborted) {
        return;
      }
      const handleDataUris =
        pageIndex === pages.length - 1 ? onComplete : setDataUris;
      handleDataUris([...dataUris, dataUri]);
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
      }
    }
  });

  useEffect(() => {
    if (laidOutIndex !== null) {
      const controller = new AbortController();
      capturePage(controller.signal);
      return () => controller.abort();
    }
  }, [laidOutIndex]);

  return (
    <>
      <View
        aria-hidden
        style={[styles.offScreen, { left: -2 * pixelSize.width * scale }]}
      >
        <LabelPage
          key={pageIndex}
          ref={pageRef}
          items={pages[pageIndex]}
          day={day}
          format={format}
          scale={scale}
          onLayout={() => setLaidOutIndex(pageIndex)}
        />
      </View>
      <BottomSheet
        title={t('labels.preparing')}
        subtitle={t('labels.pageNumber', {
          number: pageIndex + 1,
          total: pages.length,
        })}
        footer={
          <Button
            title={t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        }
        onClose={onCancel}
      >
        <ProgressBar
          label={t('labels.preparing')}
          completedCount={pageIndex + 1}
          totalCount={pages.length}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
