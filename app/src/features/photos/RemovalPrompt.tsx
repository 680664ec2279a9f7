import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface RemovalPromptProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Not a ConfirmDialog: confirming closes the viewer, and iOS cannot close two modals at once. */
export function RemovalPrompt({ onConfirm, onCancel }: RemovalPromptProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('photos.removal.title'));
  return (
    <Card>
      <AppText role="heading" variant="figure">
        {t('photos.removal.title')}
      </AppText>
      <AppText variant="subtitle" color="muted">
        {t('photos.removal.message')}
      </AppText>
      <Columns>
        <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button variant="danger" label={t('common.remove')} onPress={onConfirm} />
      </Columns>
    </Card>
  );
}
