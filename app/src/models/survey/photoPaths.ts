// Every path is relative to the document directory.

export function getOwnerDirectory(ownerId: string): string {
  return `owners/${ownerId}`;
}

export function getPhotoDirectory(ownerId: string, surveyId: string): string {
  return `${getOwnerDirectory(ownerId)}/photos/${surveyId}`;
}

export function getPhotoPath(ownerId: string, surveyId: string, photoId: string): string {
  return `${getPhotoDirectory(ownerId, surveyId)}/${photoId}.jpg`;
}

export function getThumbnailPath(ownerId: string, surveyId: string, photoId: string): string {
  return `${getPhotoDirectory(ownerId, surveyId)}/${photoId}.thumbnail.jpg`;
}
