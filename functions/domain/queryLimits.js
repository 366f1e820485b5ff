/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
export const MAX_IN_FILTER_VALUE_COUNT = 30;
