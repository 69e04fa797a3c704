import clsx from 'clsx';
import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { PhotoViewer } from './PhotoViewer';

interface ExpensePhotoProps {
  source: ImageSource | null;
  /** Sets the height. */
  className: string;
}

/** A thumbnail that opens the zoomable viewer, or loads the photo again after a failure. */
export function ExpensePhoto({ source, className }: ExpensePhotoProps): ReactElement {
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const hasFailed = loadState === 'failed';

  return (
    <>
      <Pressable
        role="button"
        aria-label={hasFailed ? 'Load the photo again' : 'Enlarge the photo'}
        onPress={() => (hasFailed ? setLoadState('loading') : setIsViewerOpen(true))}
        className={clsx(
          'items-center justify-center gap-2 overflow-hidden rounded-card bg-border active:opacity-70',
          className,
        )}
      >
        {loadState === 'loading' && <Spinner label="Loading the photo" />}
        {hasFailed ? (
          <>
            <Icon name="image-outline" size={32} />
            <Text variant="captionStrong">Could not load the photo. Tap to retry.</Text>
          </>
        ) : (
          <Image
            source={source}
            accessibilityLabel="Photo of the bill"
            contentFit="cover"
            onLoad={() => setLoadState('loaded')}
            onError={() => setLoadState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {loadState === 'loaded' && (
          <View className="absolute right-2 top-2 size-target items-center justify-center rounded-full bg-secondary">
            <Icon name="expand" color="onSecondary" />
          </View>
        )}
      </Pressable>
      {isViewerOpen && <PhotoViewer source={source} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
