import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeScope } from '../../context/ThemeContext';

const MAX_ZOOM = 4;
const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

export function PhotoViewer({
  source,
  onClose,
}: {
  source: ImageSource | null;
  onClose(): void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal aria-label="Bill photo" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <ThemeScope scheme="dark" className="flex-1">
        <View
          className="flex-1 bg-background"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <ReactNativeZoomableView
            minZoom={1}
            maxZoom={MAX_ZOOM}
            zoomStep={1}
            visualTouchFeedbackEnabled={false}
          >
            <Image
              source={source}
              accessibilityLabel="Photo of the bill"
              contentFit="contain"
              allowDownscaling={false}
              style={IMAGE_STYLE}
            />
          </ReactNativeZoomableView>
          <ScreenFooter>
            <Text variant="caption" color="muted" className="text-center">
              Double tap or pinch to zoom
            </Text>
            <Button label="Close" variant="tonal" onPress={onClose} />
          </ScreenFooter>
        </View>
      </ThemeScope>
    </Modal>
  );
}
