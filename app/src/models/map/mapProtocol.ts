// The namespace import lets esbuild drop the unused parts of zod from the map page.
import * as z from 'zod';
import { unitsValues } from '../../generated/apiSchema';
import { normalizePosition } from '../geometry/position';

const MAX_TILE_READ_BYTE_COUNT = 1_000_000;

const indexSchema = z.int().nonnegative();

// The map repeats east and west, so it reports longitudes beyond 180 degrees.
const positionSchema = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number() })
  .transform(normalizePosition);

const cameraSchema = z.object({ center: positionSchema, zoom: z.number() });
export type Camera = z.infer<typeof cameraSchema>;

const cameraTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('camera'), camera: cameraSchema }),
  z.object({
    kind: z.literal('bounds'),
    positions: z.array(positionSchema).min(1),
    maxZoom: z.number(),
  }),
]);
export type CameraTarget = z.infer<typeof cameraTargetSchema>;

const appearanceSchema = z.object({
  colorScheme: z.enum(['light', 'dark']),
  units: z.enum(unitsValues),
  languageTag: z.string(),
  label: z.string(),
  /** How far the app's own views cover each edge of the map, in points. */
  insets: z.object({ top: z.number(), right: z.number(), bottom: z.number() }),
});
export type MapAppearance = z.infer<typeof appearanceSchema>;

const deviceMarkerSchema = z.object({ position: positionSchema, accuracyM: z.number().nullable() });
export type DeviceMarker = z.infer<typeof deviceMarkerSchema>;

const overlaySchema = z.object({
  /** What taps and drags edit. */
  tool: z.enum(['none', 'polygon', 'pin']),
  polygon: z.array(positionSchema),
  selectedPointIndex: indexSchema.nullable(),
  pin: positionSchema.nullable(),
  sites: z.array(z.object({ siteName: z.string(), position: positionSchema })),
  device: deviceMarkerSchema.nullable(),
});
export type MapOverlay = z.infer<typeof overlaySchema>;

export const EMPTY_OVERLAY: MapOverlay = {
  tool: 'none',
  polygon: [],
  selectedPointIndex: null,
  pin: null,
  sites: [],
  device: null,
};

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setAppearance'), appearance: appearanceSchema }),
  z.object({ type: z.literal('setOverlay'), overlay: overlaySchema }),
  z.object({ type: z.literal('moveCamera'), target: cameraTargetSchema }),
  z.object({ type: z.literal('changeZoom'), zoomDelta: z.number() }),
  z.object({ type: z.literal('tileBytes'), requestId: indexSchema, base64: z.string() }),
]);
/** From the app to the page. The first one is setAppearance. */
export type AppMessage = z.infer<typeof appMessageSchema>;

const gestureMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('gestureStarted') }),
  z.object({ type: z.literal('cameraMoved'), camera: cameraSchema }),
  z.object({ type: z.literal('pinPlaced'), position: positionSchema }),
  z.object({ type: z.literal('pointAdded'), position: positionSchema }),
  z.object({ type: z.literal('pointInserted'), index: indexSchema, position: positionSchema }),
  z.object({ type: z.literal('pointSelected'), index: indexSchema.nullable() }),
  z.object({ type: z.literal('pointDragged'), index: indexSchema, position: positionSchema }),
  z.object({ type: z.literal('pointDropped'), index: indexSchema, position: positionSchema }),
]);
export type GestureMessage = z.infer<typeof gestureMessageSchema>;

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('started') }),
  z.object({ type: z.literal('rendered') }),
  z.object({ type: z.literal('failed') }),
  z.object({
    type: z.literal('readTileBytes'),
    requestId: indexSchema,
    offset: indexSchema,
    length: indexSchema.max(MAX_TILE_READ_BYTE_COUNT),
  }),
  gestureMessageSchema,
]);
/** From the page to the app. The first one is started. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns null for text that is not a valid message. */
export function parseAppMessage(text: string): AppMessage | null {
  return parseMessage(appMessageSchema, text);
}

/** Returns null for text that is not a valid message. */
export function parsePageMessage(text: string): PageMessage | null {
  return parseMessage(pageMessageSchema, text);
}
