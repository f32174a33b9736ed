import { defineInt } from 'firebase-functions/params';
import { FUNCTIONS_REGION } from '@protocol/callables';

/** `maxInstances` bounds the cost of the functions that need no sign-in. */
export const DEFAULT_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

/** A cold start can exceed the app's 5 s join timeout, so a deployment can keep instances running. */
export const JOIN_OPTIONS = {
  ...DEFAULT_OPTIONS,
  minInstances: defineInt('JOIN_MIN_INSTANCES', {
    default: 1,
    description: 'Minimum instance count of findClass and of joinClass. Idle instances are billed.',
  }),
};
