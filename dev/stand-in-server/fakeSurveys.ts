import { randomUUID } from 'node:crypto';
import limits from '../../app/src/generated/surveyLimits.json';
import type {
  PhotoUpload,
  Profile,
  Survey,
  SurveyChanges,
  SurveyRequest,
} from '../../app/src/types/api';
import { HttpError } from './http';

const PAGE_SIZE = 100;

interface SurveyEntry {
  id: string;
  ownerId: string;
  fields: SurveyRequest;
  photos: Map<string, PhotoUpload & { content: Buffer<ArrayBuffer> }>;
  submittedAt: string | null;
}

function convertToSurvey({ id, ownerId, fields, photos, submittedAt }: SurveyEntry): Survey {
  const missingPhotoIds = fields.photoIds.filter((photoId) => !photos.has(photoId));
  return { ...fields, id, ownerId, submittedAt, missingPhotoIds };
}

/** One rule stands for all of the server's validation. */
function validateSurvey({ debrisCounts }: SurveyRequest): void {
  const index = debrisCounts.findIndex(({ count }) => count > limits.maxItemCount);
  if (index >= 0) throw new HttpError(400, 'max_value', `debrisCounts.${index}.count`);
}

export class FakeSurveys {
  private readonly entries = new Map<string, SurveyEntry>();
  /** The latest change of each owner's survey, in cursor order. A deletion is its tombstone. */
  private changes: { ownerId: string; id: string; cursor: number; isDeleted: boolean }[] = [];
  private lastCursor = 0;

  listSurveys(): Survey[] {
    return [...this.entries.values()].map(convertToSurvey);
  }

  putSurvey(ownerId: string, id: string, fields: SurveyRequest): Survey {
    this.checkTombstone(ownerId, id);
    validateSurvey(fields);
    if (!this.entries.has(id)) {
      this.entries.set(id, { id, ownerId, fields, photos: new Map(), submittedAt: null });
    }
    const entry = this.getEntry(ownerId, id);
    if (fields.revision >= entry.fields.revision) {
      entry.fields = fields;
      for (const photoId of entry.photos.keys()) {
        if (!fields.photoIds.includes(photoId)) entry.photos.delete(photoId);
      }
      this.recordWrite(entry);
    }
    return convertToSurvey(entry);
  }

  putPhoto(
    ownerId: string,
    id: string,
    photoId: string,
    content: Buffer<ArrayBuffer>,
  ): PhotoUpload {
    this.checkTombstone(ownerId, id);
    const entry = this.getEntry(ownerId, id);
    if (!entry.fields.photoIds.includes(photoId)) throw new HttpError(404, 'not_found');
    const photo = entry.photos.get(photoId) ?? { remoteId: randomUUID(), content };
    entry.photos.set(photoId, photo);
    this.recordWrite(entry);
    return { remoteId: photo.remoteId };
  }

  getPhoto(ownerId: string, id: string, photoId: string): Buffer<ArrayBuffer> {
    const photo = this.getEntry(ownerId, id).photos.get(photoId);
    if (!photo) throw new HttpError(404, 'not_found');
    return photo.content;
  }

  deleteSurvey(ownerId: string, id: string): void {
    if (this.entries.get(id)?.ownerId === ownerId) this.entries.delete(id);
    this.recordChange(ownerId, id, true);
  }

  deleteOwnerSurveys(ownerId: string): void {
    for (const entry of this.entries.values()) {
      if (entry.ownerId === ownerId) this.entries.delete(entry.id);
    }
  }

  listChanges(profile: Profile, cursor: number): SurveyChanges {
    const changes = this.changes.filter(
      (change) => change.ownerId === profile.id && change.cursor > cursor,
    );
    const page = changes.slice(0, PAGE_SIZE);
    return {
      surveys: page
        .filter(({ isDeleted }) => !isDeleted)
        .map(({ id }) => convertToSurvey(this.getEntry(profile.id, id))),
      deletedIds: page.filter(({ isDeleted }) => isDeleted).map(({ id }) => id),
      nextCursor: page.at(-1)?.cursor ?? cursor,
      hasMore: changes.length > PAGE_SIZE,
      profile,
    };
  }

  private getEntry(ownerId: string, id: string): SurveyEntry {
    const entry = this.entries.get(id);
    if (entry?.ownerId !== ownerId) throw new HttpError(404, 'not_found');
    return entry;
  }

  private checkTombstone(ownerId: string, id: string): void {
    const change = this.changes.find((other) => other.ownerId === ownerId && other.id === id);
    if (change?.isDeleted) throw new HttpError(410, 'survey_deleted');
  }

  /** A survey is submitted, and listed from then on, once it has every photo. */
  private recordWrite(entry: SurveyEntry): void {
    if (convertToSurvey(entry).missingPhotoIds.length === 0) {
      entry.submittedAt ??= new Date().toISOString();
    }
    if (entry.submittedAt !== null) this.recordChange(entry.ownerId, entry.id, false);
  }

  private recordChange(ownerId: string, id: string, isDeleted: boolean): void {
    this.changes = this.changes.filter((change) => change.ownerId !== ownerId || change.id !== id);
    this.changes.push({ ownerId, id, isDeleted, cursor: ++this.lastCursor });
  }
}
