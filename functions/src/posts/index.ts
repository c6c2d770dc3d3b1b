import { onSchedule } from 'firebase-functions/scheduler';

import { deletePost } from './deletePost';
import { getRsvpCounts } from './getRsvpCounts';
import { savePost } from './savePost';
import { updatePostVisibility } from './updatePostVisibility';
import type { Services } from '../shared/services';

export const postCallables = { deletePost, getRsvpCounts, savePost };

export function createPostFunctions({ db }: Services) {
  return { updatePostVisibility: onSchedule('* * * * *', () => updatePostVisibility(db)) };
}
