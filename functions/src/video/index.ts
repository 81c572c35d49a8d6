import { isDeepStrictEqual } from 'node:util';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { getVideoPlayerId } from '../../../src/domain/video/videos';
import type { ServerFeature } from '../core/handlers';
import { mediaSecret } from './bucket';
import { deleteVideoHandler } from './deletion';
import { copyStaffToVideos, recountFeedback } from './derivedFields';
import { signDeletionHandler, signDownloadsHandler, signUploadHandler } from './signing';

const onVideoCreated = onDocumentCreated(
  { document: 'videos/{videoId}', retry: true },
  ({ params: { videoId } }) => copyStaffToVideos(getVideoPlayerId(videoId), videoId),
);

const onPlayerStaffChanged = onDocumentUpdated(
  { document: 'playerSummaries/{playerId}', retry: true },
  async ({ data, params }) => {
    if (!isDeepStrictEqual(data?.before.get('staffIds'), data?.after.get('staffIds'))) {
      await copyStaffToVideos(params.playerId);
    }
  },
);

const onVideoCommentWritten = onDocumentWritten(
  { document: 'videoComments/{commentId}', retry: true },
  async ({ data }) => {
    // An edit changes no count.
    if (data && data.before.exists !== data.after.exists) {
      await recountFeedback((data.after.exists ? data.after : data.before).get('videoId'));
    }
  },
);

export const videoFeature: ServerFeature = {
  handlers: [signUploadHandler, signDownloadsHandler, signDeletionHandler, deleteVideoHandler],
  triggers: { onVideoCreated, onPlayerStaffChanged, onVideoCommentWritten },
  secrets: [mediaSecret],
};
