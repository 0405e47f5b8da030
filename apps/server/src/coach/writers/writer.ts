import type { CoachComment } from '@smart-mattress/contract';

import type { Facts } from '../facts';
import type { Topic } from './observations';

export interface Brief {
  facts: Facts;
  /** What the comments on the night before and the night after speak of. */
  nearbyTopics: Topic[];
}

export interface Draft extends Pick<CoachComment, 'summary' | 'text' | 'source'> {
  topics: Topic[];
}

/** Rejects when it has no usable comment. */
export type Writer = (brief: Brief, signal?: AbortSignal) => Promise<Draft>;
