// Run-time checks for the responses that change stored data. tsc ties each to its generated type.
import { z } from 'zod';
import { errorTypeValues } from '../../generated/apiSchema';
import { profileSchema } from '../../models/profile';
import { surveyRequestSchema } from '../../models/survey/surveyRequestSchema';
import type {
  ErrorResponse,
  PhotoUpload,
  SignIn,
  Survey,
  SurveyChanges,
  TokenPair,
} from '../../types/api';

export const noContentSchema = z.undefined();

export const errorResponseSchema: z.ZodType<ErrorResponse> = z.object({
  type: z.enum(errorTypeValues),
  errors: z.array(z.object({ code: z.string(), detail: z.string(), attr: z.string().nullable() })),
});

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
}) satisfies z.ZodType<TokenPair>;

export const signInSchema: z.ZodType<SignIn> = tokenPairSchema.extend({ profile: profileSchema });

export const photoUploadSchema: z.ZodType<PhotoUpload> = z.object({ remoteId: z.string() });

const serverFieldsSchema = z.object({
  id: z.guid(),
  ownerId: z.string(),
  missingPhotoIds: z.array(z.string()),
  submittedAt: z.string().nullable(),
});

export const surveySchema: z.ZodType<Survey> = surveyRequestSchema.extend(serverFieldsSchema.shape);

// A newer app may have sent an enum value that this version lacks, which must not fail the page.
const listedSurveySchema = z.custom<Survey>((value) => serverFieldsSchema.safeParse(value).success);

export const surveyChangesSchema: z.ZodType<SurveyChanges> = z.object({
  surveys: z.array(listedSurveySchema),
  deletedIds: z.array(z.guid()),
  nextCursor: z.number(),
  hasMore: z.boolean(),
  profile: profileSchema,
});
