import { z } from 'zod';
import { SCENE_NAMES } from '@dev/scenes/sceneRenderer';

/** The query string sets the conditions that a browser cannot produce, for example `?camera=blocked`. */
export const previewOptions = z
  .object({
    /** `faulty` throws while rendering. */
    camera: z.enum(['granted', 'requestable', 'blocked', 'faulty']).default('granted'),
    scene: z.enum(SCENE_NAMES).default('handwriting'),
    orientation: z.enum(['landscape', 'portrait']).default('landscape'),
    captureScope: z.enum(['screen', 'app']).default('screen'),
    freeBytes: z.coerce.number().default(Number.MAX_SAFE_INTEGER),
    /** `stalled` and `unreadable` affect the loading of the schoolbag. */
    storage: z.enum(['working', 'stalled', 'unreadable', 'full']).default('working'),
    fontScale: z.coerce.number().min(1).max(2).default(1),
  })
  .parse(Object.fromEntries(new URLSearchParams(location.search)));
