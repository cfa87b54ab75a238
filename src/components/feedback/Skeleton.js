import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../constants/theme';
import { Column, Row } from '../base/Stack';
import { Surface } from '../base/Surface';
import { ListCard } from '../content/Card';

/** Pulses its children, which are blocks in the shape of the content that is loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  height,
  width,
  flex,
  borderRadius = radii.card,
}) {
  return (
    <Surface color="track" style={{ height, width, flex, borderRadius }} />
  );
}

/** Rows of a list, optionally under a card of `headerHeight`. */
export function ListSkeleton({ rowCount = 6, headerHeight }) {
  return (
    <Skeleton>
      {headerHeight > 0 && <SkeletonBlock height={headerHeight} />}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock
              width={40}
              height={40}
              borderRadius={radii.control}
            />
            <Column flex={1} gap="sm">
              <SkeletonBlock width="65%" height={12} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
            <SkeletonBlock width={52} height={12} />
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}

export function FormSkeleton({ fieldCount = 5 }) {
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={50} borderRadius={radii.control} />
        </Column>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { paddingVertical: spacing.md },
});
