import { defineHook } from '../platform/hooks';

/** The business now has a real line. Whatever was planned in practice must not go out on it. */
export const practiceLeft = defineHook<void>();

/** Each subject deletes its own practice rows. Messages, calls, reviews and contacts go next. */
export const practiceClearing = defineHook<void>();
