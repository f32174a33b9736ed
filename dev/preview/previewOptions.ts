import { z } from 'zod';
import { SCENE_NAMES } from '@dev/scenes/sceneRenderer';

/** The query string sets the conditions that a browser cannot produce, for example `?camera=blocked`. */
export const previewOptions = z
  .object({
    camera: z.enum(['granted', 'requestable', 'blocked']).default('granted'),
    scene: z.enum(SCENE_NAMES).default('handwriting'),
    orientation: z.enum(['landscape', 'portrait']).default('landscape'),
    captureScope: z.enum(['screen', 'app']).default('screen'),
    freeBytes: z.coerce.number().default(Number.MAX_SAFE_INTEGER),
  })
  .parse(Object.fromEntries(new URLSearchParams(location.search)));
