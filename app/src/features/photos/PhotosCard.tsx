import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Columns } from '../../components/Columns';
import surveyLimits from '../../generated/surveyLimits.json';
import { useServices } from '../../hooks/useServices';
import { useDraft } from '../wizard/useDraft';
import { PhotoGallery } from './PhotoGallery';
import { PhotoProblemNotice } from './PhotoProblemNotice';

/** The open draft's photos, with the buttons that add more. */
export function PhotosCard(): ReactNode {
  const { t } = useTranslation();
  const { store, addPhotos, removePhoto } = useServices().photoImport;
  const draftId = useDraft((draft) => draft.id);
  const photoIds = useDraft((draft) => draft.photoIds);
  const { pendingCount, problems } = useSyncExternalStore(store.subscribe, () =>
    store.getImportState(draftId),
  );
  const isEmpty = photoIds.length + pendingCount === 0;

  return (
    <Card>
      <CardHeader
        title={t('photos.title')}
        trailing={
          <AppText variant="caption" color="muted" className="shrink">
            {pendingCount > 0
              ? t('photos.preparing', { count: pendingCount })
              : t('photos.usage', { current: photoIds.length, max: surveyLimits.maxPhotoCount })}
          </AppText>
        }
      />
      {isEmpty ? (
        <AppText variant="callout" color="muted">
          {t('photos.empty')}
        </AppText>
      ) : (
        <PhotoGallery
          surveyId={draftId}
          photoIds={photoIds}
          pendingCount={pendingCount}
          onRemove={(photoId) => removePhoto(draftId, photoId)}
        />
      )}
      {problems.map((problem) => (
        <PhotoProblemNotice key={problem} problem={problem} />
      ))}
      <Columns>
        <Button
          variant="tonal"
          size="small"
          icon={Images}
          label={t('photos.library')}
          onPress={() => addPhotos(draftId, 'library')}
        />
        <Button
          variant="tonal"
          size="small"
          icon={Camera}
          label={t('photos.camera')}
          onPress={() => addPhotos(draftId, 'camera')}
        />
      </Columns>
    </Card>
  );
}
