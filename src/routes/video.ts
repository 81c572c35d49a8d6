export type VideoRoutes = {
  PlayerVideos: { playerId: string };
  /** For staff, `playerId` is the first player to film. */
  VideoCapture: { playerId?: string };
  VideoReview: undefined;
};
