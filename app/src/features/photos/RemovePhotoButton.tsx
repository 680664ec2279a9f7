import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';

/** Asks first, because a photo from the in-app camera exists nowhere else. */
export function RemovePhotoButton({ onRemove }: { onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        color="danger"
        label={t('photos.removal.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          icon={Trash2}
          tone="danger"
          title={t('photos.removal.title')}
          message={t('photos.removal.message')}
          confirmLabel={t('common.remove')}
          onConfirm={onRemove}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
