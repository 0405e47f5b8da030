/** SQLite has no boolean, so both databases store 0 or 1. */
export type Flag = number;
/** Stored as text and never queried. */
export type Json = string;
