import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ModalWindow } from '../../components/ModalWindow';
import { ColorSchemeContext } from '../../providers/ColorSchemeContext';
import { PhotoPage } from './PhotoPage';
import { RemovalPrompt } from './RemovalPrompt';

interface PhotoViewerProps {
  surveyId: string;
  photoIds: readonly string[];
  initialIndex: number;
  onRemove?: (photoId: string) => void;
  onDismiss: () => void;
}

/** Full screen, and dark in both colour schemes. */
export function PhotoViewer({
  surveyId,
  photoIds,
  initialIndex,
  onRemove,
  onDismiss,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isRemoving, setIsRemoving] = useState(false);
  const shownPhotoId = photoIds[pageIndex];

  const getPageLabel = (index: number): string =>
    t('photos.position', { current: index + 1, total: photoIds.length });

  return (
    <ColorSchemeContext value="dark">
      <ModalWindow label={t('photos.viewer.title')} onDismiss={onDismiss}>
        <StatusBar style="light" />
        <GestureHandlerRootView>
          <View className="flex-1 bg-background">
            <FlatList
              ref={listRef}
              horizontal
              pagingEnabled
              showsHorizontalScrollIndicator={false}
              initialNumToRender={1}
              windowSize={3}
              data={photoIds}
              keyExtractor={(photoId) => photoId}
              initialScrollIndex={initialIndex}
              getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
              onScroll={(event) =>
                setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
              }
              renderItem={({ item: photoId, index }) => (
                <View style={{ width, height }}>
                  <PhotoPage surveyId={surveyId} photoId={photoId} label={getPageLabel(index)} />
                </View>
              )}
            />
            <View className="absolute inset-x-0 flex-row justify-between p-4" style={{ top }}>
              <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
              {onRemove && (
                <IconButton
                  icon={Trash2}
                  color="danger"
                  label={t('photos.removal.action')}
                  onPress={() => setIsRemoving(true)}
                />
              )}
            </View>
            <View className="absolute inset-x-0 flex-row items-center gap-3 p-4" style={{ bottom }}>
              <IconButton
                icon={ChevronLeft}
                label={t('photos.viewer.previous')}
                isDisabled={pageIndex <= 0}
                onPress={() => listRef.current?.scrollToIndex({ index: pageIndex - 1 })}
              />
              <AppText variant="subtitle" font="bold" className="flex-1 text-center">
                {getPageLabel(pageIndex)}
              </AppText>
              <IconButton
                icon={ChevronRight}
                label={t('photos.viewer.next')}
                isDisabled={pageIndex >= photoIds.length - 1}
                onPress={() => listRef.current?.scrollToIndex({ index: pageIndex + 1 })}
              />
            </View>
            {isRemoving && shownPhotoId !== undefined && (
              <View className="absolute inset-x-0 p-4" style={{ bottom }}>
                <RemovalPrompt
                  onConfirm={() => onRemove?.(shownPhotoId)}
                  onCancel={() => setIsRemoving(false)}
                />
              </View>
            )}
          </View>
        </GestureHandlerRootView>
      </ModalWindow>
    </ColorSchemeContext>
  );
}
