import { z } from 'zod';

/**
 * Returns `arraySchema` changed to report only its first invalid item. zod otherwise builds an
 * issue for every one, which blocks the event loop for seconds on a megabyte of input.
 */
export function stopAtFirstInvalidItem(arraySchema) {
  return z.preprocess((input) => {
    if (!Array.isArray(input)) return input;
    const invalidIndex = input.findIndex((item) => !z.validate(arraySchema.element, item));
    return invalidIndex === -1 ? input : input.slice(0, invalidIndex + 1);
  }, arraySchema);
}
