import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAdapters } from '../../hooks/useAdapters';
import { CARD_SIZE, IMAGE_SIZE } from './cardLayout';

const SHEET_PADDING = 16;
const MAX_PREVIEW_HEIGHT_FRACTION = 0.55;

interface ShareSheetProps {
  title: string;
  /** True until every image on the card has been drawn. */
  isCardLoading?: boolean;
  onDismiss: () => void;
  /** The card, which is laid out at CARD_SIZE. */
  children: ReactNode;
}

/** Previews a card, and hands it to the system share sheet as a PNG. */
export function ShareSheet({
  title,
  isCardLoading = false,
  onDismiss,
  children,
}: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { viewCapture, sharing } = useAdapters();
  const { width, height } = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const shareMutation = useMutation({
    mutationFn: async () =>
      sharing.sharePng(await viewCapture.capturePng(cardRef, IMAGE_SIZE), title),
  });
  const scale = Math.min(
    (width - 2 * SHEET_PADDING) / CARD_SIZE.width,
    (height * MAX_PREVIEW_HEIGHT_FRACTION) / CARD_SIZE.height,
  );

  const footer = (
    <>
      {shareMutation.isError && <Notice tone="danger" message={t('share.failed')} />}
      <Button
        label={t('share.confirm')}
        icon={Share2}
        isLoading={isCardLoading || shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} onDismiss={onDismiss}>
      <View
        className="items-center justify-center self-center overflow-hidden rounded-card"
        style={{ width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale }}
      >
        {/* Only a parent is scaled and rounded, so that neither affects the capture. */}
        <View style={{ transform: [{ scale }] }}>
          <View
            ref={cardRef}
            accessible
            collapsable={false}
            testID="share-card"
            className="overflow-hidden bg-brand-deep"
            style={CARD_SIZE}
          >
            {children}
          </View>
        </View>
      </View>
      <AppText variant="subtitle" color="muted" className="text-center">
        {t('share.privacy')}
      </AppText>
    </BottomSheet>
  );
}
