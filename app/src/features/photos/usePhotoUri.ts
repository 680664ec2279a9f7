import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';
import type { PhotoSize } from '../../services/photoService';

export function usePhotoUri(
  surveyId: string,
  photoId: string,
  size: PhotoSize,
): UseQueryResult<string> {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photo', surveyId, photoId, size],
    queryFn: () => photos.getPhotoUri(surveyId, photoId, size),
    staleTime: Infinity,
    // Most photos are local files, which need no connection.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}
