import { THUMBNAIL_CONTENT_TYPE, THUMBNAIL_SIZE } from '../../../src/domain/video/media';
import type { ThumbnailRenderer } from '../../../src/services/video';
import { createBlobUri } from './fakeFileStore';

export const fakeThumbnailRenderer: ThumbnailRenderer = {
  async renderThumbnail(clipUri, atMs) {
    const video = document.createElement('video');
    try {
      await new Promise((resolve, reject) => {
        video.onloadedmetadata = () => (video.currentTime = atMs / 1000);
        video.onseeked = resolve;
        video.onerror = reject;
        video.src = clipUri;
      });
      // A browser without the video codec still loads the audio track, and reports no size.
      if (video.videoWidth === 0) {
        throw new Error('The browser decoded no video track');
      }
      const scale = Math.min(1, THUMBNAIL_SIZE / Math.max(video.videoWidth, video.videoHeight));
      const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
      canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
      return createBlobUri(await canvas.convertToBlob({ type: THUMBNAIL_CONTENT_TYPE }));
    } finally {
      video.removeAttribute('src');
      video.load();
    }
  },
};
